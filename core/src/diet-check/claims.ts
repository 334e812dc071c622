import { dietNamed, type DietId } from '../diet';
import { findFoods } from '../food';
import { fold } from '../text';

const LONGEST_CLAIM = 5;
const WORD = /[\p{L}\p{M}]+/gu;
const SHORTHAND = new Map<string, DietId>([
  ['gf', 'gluten-free'],
  ['df', 'dairy-free'],
]);
// Matched against folded words.
const UNDONE_BY_BEFORE =
  /^(?:not|non|no|almost|nearly|mostly|easily|be|or|casi|pas|presque|ou|o|غير)$/;
const UNDONE_BY_AFTER =
  /^(?:option|options|optional|adaptable|ish|version|opcion|opcional|possible)$/;
/** "Salad with vegan mayonnaise" claims nothing of the salad. */
const WITH = /^(?:with|con|avec)$/;
const SHARED_FREE =
  /((?:(?:gluten|dairy|egg|nut)[\s,&/-]+(?:and\s+)?)+)(?=(?:gluten|dairy|egg|nut|soy|sugar|grain|oil)[\s-]free)/g;

/** The diets that a title or keyword claims: "Vegan brownies", "gluten & dairy free". */
export function dietsClaimed(text: string): DietId[] {
  const whole = dietNamed(text);
  if (whole) return [whole];
  const folded = fold(text).replace(SHARED_FREE, (list) =>
    list.replace(/gluten|dairy|egg|nut/g, '$& free').replace(/\band\b/g, ','),
  );
  const words = [...folded.matchAll(WORD)].map(({ 0: word, index }) => ({ word, index }));
  const claims = new Set<DietId>();
  let describesPart = false;
  for (let first = 0; first < words.length; first++) {
    const run = words.slice(first, first + LONGEST_CLAIM).map(({ word }) => word);
    let diet = SHORTHAND.get(run[0] ?? '');
    if (diet) run.length = 1;
    while (run.length > 0 && !(diet ??= dietNamed(run.join(' ')) ?? undefined)) run.pop();
    const [before, start] = [words[first - 1]?.word ?? '', words[first]?.index ?? 0];
    if (WITH.test(before)) describesPart = true;
    if (!diet) continue;
    first += run.length - 1;
    const next = words[first + 1];
    const foods = findFoods(folded);
    const isInName = foods.some(
      (food) => food.start <= start && food.end > (next?.index ?? Infinity),
    );
    const isOfPart = describesPart && foods.some((food) => food.start === next?.index);
    const isUndone = UNDONE_BY_BEFORE.test(before) || UNDONE_BY_AFTER.test(next?.word ?? '');
    if (!isInName && !isOfPart && !isUndone) claims.add(diet);
  }
  return [...claims];
}
