export { removing, type ShoppingItem, shoppingItems } from './items';
export { type Aisle, aislesOf, shoppingText } from './aisles';
