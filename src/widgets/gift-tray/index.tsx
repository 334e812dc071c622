import { deferred } from '@/shared/deferred';

export * from './gift-icon';

/** Open for as long as it is mounted. */
export const GiftTray = deferred('GiftSheet');
