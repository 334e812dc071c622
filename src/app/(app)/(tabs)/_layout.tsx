export { TabsLayout as default } from '@/pages/shell/ui/tabs-layout';
