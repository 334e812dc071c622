export { HomeScreen as default } from '@/pages/home/ui/home-screen';
