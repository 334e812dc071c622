export * from './hooks/use-add-to-shopping-list';
export * from './hooks/use-shopping-list';
export { useKeptShoppingList } from './hooks/use-kept-shopping-list';
