import { CLAIMED_DIET_IDS, DIET_IDS, withImpliedDiets, type DietId } from '../diet';
import { dietFinding, type RecipeFoods, type Verdict } from '../diet-check';
import { ALLERGEN_IDS } from '../food';
import { SIGN, signed } from './terms';

/** What a recipe says of each diet and allergen, and the foods that only a step or heading names. */
export function checkedFacts(read: RecipeFoods, tags: readonly DietId[]): string[] {
  const claimed = withImpliedDiets(tags);
  const diets = DIET_IDS.flatMap((diet) => {
    const { verdict } = dietFinding(read, diet);
    if (verdict === 'contains') return [SIGN.contains + diet];
    const tag = claimed.includes(diet) ? [SIGN.tagged + diet] : [];
    if (CLAIMED_DIET_IDS.some((id) => id === diet)) return tag;
    if (verdict === 'check-label') return [...tag, SIGN.checkLabel + diet];
    return tag.length > 0 ? tag : [SIGN.noneFound + diet];
  });
  const allergens = ALLERGEN_IDS.flatMap((allergen) => {
    const { verdict } = dietFinding(read, allergen);
    if (verdict === 'none-found') return [];
    return [(verdict === 'contains' ? SIGN.contains : SIGN.checkLabel) + allergen];
  });
  const asides = (read.asides ?? []).flatMap(({ foods }) => foods.map(({ id }) => id));
  return [...diets, ...allergens, ...signed(SIGN.checkLabel + SIGN.food, asides)];
}

/** With no ingredients, a diet is the author's word and an allergen is what the caption names. */
export function uncheckedFacts(caption: RecipeFoods, tags: readonly DietId[]): string[] {
  const named = ALLERGEN_IDS.filter((id) => dietFinding(caption, id).verdict === 'contains');
  return [...signed(SIGN.tagged, withImpliedDiets(tags)), ...signed(SIGN.contains, named)];
}

export function verdictIn(facts: readonly string[], subject: string): Verdict {
  if (facts.includes(SIGN.contains + subject)) return 'contains';
  return facts.includes(SIGN.checkLabel + subject) ? 'check-label' : 'none-found';
}
