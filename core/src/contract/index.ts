export * from './callable';
export * from './fields';
export * from './refusal';
