export * from './hooks/use-now';
export * from './hooks/use-ringing';
export { changeTimer, openTimers, removeTimer, startTimer, useTimers } from './store/timer-store';
