export * from './live-badge';
export * from './live-banner';
export * from './lives-button';
