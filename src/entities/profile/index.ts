export { profileKeys, type ProfileView } from './api/profile-api';
export * from './hooks/use-profile';
