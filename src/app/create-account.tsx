export { CreateAccountScreen as default } from '@/pages/create-account/ui/create-account-screen';
