export { expect } from '@playwright/test';
export * from '../../functions/test/kit';
export * from './offline';
export * from './screens';
export * from './visit';
