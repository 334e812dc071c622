export { NotFoundScreen as default } from '@/pages/shell/ui/not-found-screen';
