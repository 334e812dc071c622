export { OnboardingScreen as default } from '@/pages/onboarding/ui/onboarding-screen';
