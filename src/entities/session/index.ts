export { useIsTooOld } from '@/modules/firebase';
export { isSignInLink } from './api/sign-in-api';
export { releaseSignIn } from './api/confirm-api';
export * from './hooks/use-confirm-sign-in';
export * from './hooks/use-sign-in';
export * from './hooks/use-unsent-count';
export * from './store/session-store';
