export * from './timer-chip';
export * from './timer-frame';
export { showTimers } from './timers-sheet-store';
