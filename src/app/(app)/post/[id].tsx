export { PostScreen as default } from '@/pages/post/ui/post-screen';
