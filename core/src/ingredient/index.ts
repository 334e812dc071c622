export { findAmounts, type Amount } from './amounts';
export { formatAmount, keepNumbersInOrder } from './format';
export { shoppersAmount } from './kitchen-units';
export { isHeading, isOptional } from './line-kind';
export { parseIngredient, type ParsedIngredient } from './parse';
export { scaleQuantity } from './scale';
export { showIngredient, type ShowOptions, type TextPart } from './show';
export { isJoined, keyAt, spanOf, tokenize, wordSet, type Token } from './tokens';
export { unitAt } from './unit-spelling';
export {
  convertAmount,
  isMeasure,
  isMetric,
  isPack,
  isTime,
  isTouch,
  measuresFood,
  unitDimension,
  type Quantity,
  type TimeUnitId,
  type UnitId,
  type UnitSystem,
} from './units';
