export { SignedInLayout as default } from '@/pages/shell/ui/signed-in-layout';
