import { lineKey, versionOf, type Version, type VersionLine } from '../cookbook';
import { judge, readDish, type Verdict } from '../diet-check';
import { ALLERGEN_IDS, type AllergenId } from '../food';
import type { Language } from '../language';
import type { Recipe } from '../recipe';

export type Difference<Value> = { removed: Value[]; added: Value[]; reordered?: boolean };

export type RecipeChanges = {
  /** The allergens that the recipe now has, or now may have, and did not before. */
  allergens: Record<Exclude<Verdict, 'none-found'>, AllergenId[]>;
  title: Difference<string>;
  yield: Difference<string>;
  minutes: Difference<number>;
  ingredients: Difference<VersionLine>;
  steps: Difference<VersionLine>;
};

function valueDifference<Value>(before: Value | null, after: Value | null): Difference<Value> {
  const listed = (value: Value | null): Value[] =>
    value === null || before === after ? [] : [value];
  return { removed: listed(before), added: listed(after) };
}

/** A line that stands twice needs two matches. */
function unmatched(lines: VersionLine[], others: VersionLine[]): VersionLine[] {
  const keys = others.map(lineKey);
  return lines.filter((line) => {
    const at = keys.indexOf(lineKey(line));
    if (at >= 0) keys.splice(at, 1);
    return at < 0;
  });
}

function lineDifference(before: VersionLine[], after: VersionLine[]): Difference<VersionLine> {
  const removed = unmatched(before, after);
  const added = unmatched(after, before);
  const orderOf = (lines: VersionLine[], changed: VersionLine[]): string =>
    JSON.stringify(lines.filter((line) => !changed.includes(line)).map(lineKey));
  return { removed, added, reordered: orderOf(before, removed) !== orderOf(after, added) };
}

function verdictsOf({ ingredients }: Version, language: Language | null): Verdict[] {
  // A line that was not understood casts doubt on all fourteen, which would bury a real warning.
  const dish = { ...readDish({ ingredients, language }), gaps: [] };
  return ALLERGEN_IDS.map((value) => judge(dish, { kind: 'allergen', value }).verdict);
}

export function changesSince(before: Version, recipe: Recipe): RecipeChanges {
  const after = versionOf(recipe);
  const was = verdictsOf(before, recipe.language);
  const is = verdictsOf(after, recipe.language);
  const newly = (verdict: Verdict): AllergenId[] =>
    ALLERGEN_IDS.filter(
      (_, at) => is[at] === verdict && was[at] !== verdict && was[at] !== 'contains',
    );
  const yieldOf = ({ yieldText, servings }: Version): string | null =>
    [servings, yieldText].filter(Boolean).join(' · ') || null;
  return {
    allergens: { contains: newly('contains'), 'check-label': newly('check-label') },
    title: valueDifference(before.title, after.title),
    yield: valueDifference(yieldOf(before), yieldOf(after)),
    minutes: valueDifference(before.totalMinutes, after.totalMinutes),
    ingredients: lineDifference(before.ingredients, after.ingredients),
    steps: lineDifference(before.steps, after.steps),
  };
}
