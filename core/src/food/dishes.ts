import { wordSet } from '../words';
import type { FoodGroup } from './groups';
import { foodLineage } from './relations';
import { foodById, type FoodId } from './vocabulary';

/** What a recipe makes on its way, whatever that is usually made of. */
const STAGES = wordSet(`dough pizza-dough pastry shortcrust-pastry batter cake brownie biscuit
  pancake waffle dumpling streusel buttercream ganache custard meringue bechamel roux sauce dressing
  icing caramel stuffing gravy marinade glaze soup pudding dipping-sauce`);

const DISH_GROUPS: (FoodGroup | undefined)[] = ['bakery', 'sweets', 'condiments'];

export function isStage(id: FoodId): boolean {
  return STAGES.has(id);
}

/** The foods that this one is made from, as its own row and those of its kinds say. */
export function ingredientsOf(id: FoodId): FoodId[] {
  return foodLineage(id).flatMap((kind) => foodById(kind)?.madeFrom ?? []);
}

/** Whether a recipe could be making this food, as it could pesto, and could not walnuts. */
export function isDish(id: FoodId): boolean {
  const { group, mayContain = [], ifUnspecified = [] } = foodById(id) ?? {};
  const parts = ingredientsOf(id).length;
  if (isStage(id) || DISH_GROUPS.includes(group))
    return isStage(id) || parts + mayContain.length + ifUnspecified.length > 0;
  return group !== 'dairy' && group !== 'nuts' && parts > 0 && parts + mayContain.length > 1;
}
