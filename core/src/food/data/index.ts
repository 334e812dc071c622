import type { FoodGroup } from '../groups';
import { BAKERY } from './bakery';
import { BAKING } from './baking';
import { CONDIMENTS } from './condiments';
import { DAIRY } from './dairy';
import { DRINKS } from './drinks';
import { FRUIT } from './fruit';
import { GRAINS } from './grains';
import { HERBS } from './herbs';
import { MEAT } from './meat';
import { NUTS } from './nuts';
import { OILS } from './oils';
import { PULSES } from './pulses';
import { SEAFOOD } from './seafood';
import { SPICES } from './spices';
import { SWEETS } from './sweets';
import { VEGETABLES } from './vegetables';

/** One food a line: `English | Spanish | French | Arabic | facts`. See docs/foods.md. */
export const FOOD_TABLES: Record<FoodGroup, string> = {
  vegetables: VEGETABLES,
  fruit: FRUIT,
  herbs: HERBS,
  meat: MEAT,
  seafood: SEAFOOD,
  dairy: DAIRY,
  bakery: BAKERY,
  grains: GRAINS,
  pulses: PULSES,
  nuts: NUTS,
  spices: SPICES,
  oils: OILS,
  condiments: CONDIMENTS,
  baking: BAKING,
  sweets: SWEETS,
  drinks: DRINKS,
};
