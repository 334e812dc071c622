export * from './outbox';
export * from './outbox-store';
export { callStep } from './perform-step';
export type { Entry, Step, Wish } from './types';
