export * from './filter-chips';
export * from './filter-label';
export type { FilterKind } from './filter-sheet';
export * from './food-picker';
export * from './reason-text';
export * from './removable-chip';
export * from './search-box';
export * from './toggle-chips';
export * from './use-picker-text';
