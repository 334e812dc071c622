export * from './remix-button';
export * from './remix-credit';
