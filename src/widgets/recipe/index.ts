export * from './ingredient-list';
export * from './ingredient-row';
export * from './source-video';
export * from './step-text';
export * from './step-timers';
export * from './stepped-slider';
export * from './use-cooking';
export * from './use-open-recipe';
