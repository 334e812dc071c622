export * from './block-sheet';
export * from './follow-button';
export * from './person-row';
