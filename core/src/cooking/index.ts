export * from './main-foods';
export * from './portions';
export * from './progress';
export * from './show-step';
export * from './step-ingredients';
export * from './steps';
