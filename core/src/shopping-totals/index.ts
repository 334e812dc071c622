export { type Aisle, aislesOf, shoppingText } from './aisles';
export { type ShoppingItem, shoppingItems, type SourceLine } from './items';
export { marking, removing } from './marking';
