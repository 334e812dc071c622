export * from './app-version';
export * from './callable';
export * from './fields';
export * from './known-part';
export * from './refusal';
