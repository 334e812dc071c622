export * from './changed-banner';
export * from './cooked-offer';
export * from './mine';
export * from './placeholder';
