// Pages often state one recipe several times, each time in part.
import { fold } from '../../text';
import type { Draft, DraftLine } from '../draft';
import { totalMinutesOf } from '../minutes';
import { oneLine } from '../plain-text';

function itemsOf(lines: DraftLine[]): string[] {
  return lines.flatMap(({ text, heading }) => (heading ? [] : fold(oneLine(text))));
}

export function listsFilled({ ingredients, steps }: Draft): number {
  return [ingredients, steps].filter((lines) => lines.some(({ heading }) => !heading)).length;
}

function isMissing(value: unknown): boolean {
  return !value || (typeof value === 'object' && !Object.values(value).some(Boolean));
}

function shareWithAmounts(items: string[]): number {
  return items.filter((item) => /\p{N}/u.test(item)).length / (items.length || 1);
}

/** Some sites' data names each ingredient and leaves its amount to the page. */
function addsAmounts(named: string[], shown: string[]): boolean {
  const isShown = (name: string, at: number): boolean =>
    shown[at]?.includes(/\p{L}+/u.exec(name)?.[0] ?? '') ?? false;
  return shareWithAmounts(shown) > 2 * shareWithAmounts(named) && named.every(isShown);
}

export function isComplete(draft: Draft): boolean {
  const hasAmounts = shareWithAmounts(itemsOf(draft.ingredients)) >= 0.5;
  return listsFilled(draft) === 2 && hasAmounts && !!draft.yield && !!totalMinutesOf(draft.times);
}

/** The first statement of a recipe, with what only a later one says. */
export function completed(first: Draft, later: Draft): Draft {
  const known = Object.entries(first).filter(([, value]) => !isMissing(value));
  const named = itemsOf(first.ingredients);
  const lacksList = named.length === 0 || addsAmounts(named, itemsOf(later.ingredients));
  return {
    ...later,
    ...Object.fromEntries(known),
    ingredients: (lacksList ? later : first).ingredients,
    steps: (itemsOf(first.steps).length === 0 && later.steps.length > 0 ? later : first).steps,
    times: (!totalMinutesOf(first.times) && totalMinutesOf(later.times) ? later : first).times,
  };
}

/** Statements of one recipe share its title, or all its lines. */
export function merged(drafts: Draft[]): Draft[] {
  const recipes: Draft[] = [];
  const places = new Map<string, number>();
  for (const draft of drafts) {
    const title = fold(oneLine(draft.title || (drafts[0]?.title ?? '')));
    const lines = itemsOf([...draft.ingredients, ...draft.steps]).join('\n') || title;
    const place = places.get(title) ?? places.get(lines) ?? recipes.length;
    const earlier = recipes[place];
    recipes[place] = earlier ? completed(earlier, draft) : draft;
    places.set(title, place).set(lines, place);
  }
  return recipes;
}

/** Leaves out the teasers for other recipes. */
export function fullest(drafts: Draft[]): Draft[] {
  const most = Math.max(1, ...drafts.map(listsFilled));
  return drafts.filter((draft) => listsFilled(draft) === most);
}

/** Lines that are longer than this on average are prose. */
const TALK_CHARACTERS = 60;

function wordsOf({ ingredients }: Draft): Set<string> {
  return new Set(
    itemsOf(ingredients)
      .join(' ')
      .match(/[\p{L}\p{N}]+/gu),
  );
}

/** A blog's card says again, under much the same title or in the same words, what its post said. */
function restates(card: Draft, post: Draft): boolean {
  const [listed, told] = [wordsOf(card), wordsOf(post)];
  const shared =
    [...listed].filter((word) => told.has(word)).length / Math.min(listed.size, told.size);
  // It talks about its ingredients and its method before it lists them.
  const items = itemsOf(post.ingredients);
  const isTalk =
    shareWithAmounts(items) < 0.5 && shareWithAmounts(itemsOf(card.ingredients)) >= 0.5;
  if (isTalk && (shared >= 0.6 || items.join('').length > TALK_CHARACTERS * items.length))
    return true;
  const [title, other] = [fold(card.title), fold(post.title)];
  const isAlike = title.includes(other) || other.includes(title) || /^(?:the )?recipe/.test(title);
  return isAlike ? shared >= 0.9 : shared === 1 && listed.size === told.size;
}

/** The whole recipes among the stretches of a page, each once. */
export function distinctRecipes(parts: Draft[]): Draft[] {
  const whole = parts.filter((part) => listsFilled(part) === 2);
  const [post, card, ...more] = whole;
  return post && card && more.length === 0 && restates(card, post) ? [card] : whole;
}
