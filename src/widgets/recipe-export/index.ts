export * from './recipe-export-rows';
export * from './sheet-words';
