export { AppleButton } from './apple-button';
export { askProvider, revokeApple, SOCIAL_PROVIDERS } from './providers';
export type { SocialProvider } from './types';
