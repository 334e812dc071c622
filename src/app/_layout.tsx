export { RootLayout as default } from '@/pages/shell/ui/root-layout';
