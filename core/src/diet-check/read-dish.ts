import { withImpliedDiets, type DietId } from '../diet';
import {
  readLineFoods,
  traitSet,
  wordsKnown,
  type LineFood,
  type LineFoods,
  type TraitSet,
} from '../food';
import { isOptional } from '../ingredient';
import type { Language } from '../language';
import { guessLanguage } from '../recipe-text';
import { dietsClaimed } from './claims';
import { excludedTraits } from './exclusion';
import type { Evidence, Mention, Source } from './mention';
import { ProseReader } from './prose';

export type CheckedLine = { text: string; heading?: boolean };

/** A recipe, a post or both. A caption goes with the description. */
export type Dish = {
  title?: string;
  description?: string;
  /** Hashtags, keywords and categories. */
  tags?: readonly string[];
  diets?: readonly DietId[];
  language?: Language | null;
  ingredients: readonly CheckedLine[];
  steps?: readonly CheckedLine[];
};

/** A food as the judgement takes it. `vouched` are the traits that only the author's claim rules out. */
export type DishFood = Source & { food: LineFood; sure: boolean; vouched: TraitSet };

/** A dish, read once for any number of questions. */
export type DishReading = {
  /** The ingredient lines that are not headings, each with its index. */
  lines: (LineFoods & { line: number; text: string })[];
  title: string;
  description: string;
  foods: DishFood[];
  /** What could not be read, and so may be anything. */
  gaps: Evidence[];
  /** The diets that the author claims, in a field, the title or a tag, and that nothing breaks. */
  claims: DietId[];
  /** The traits that those claims rule out even in the gaps. */
  vouchedInGaps: TraitSet;
};

const NUTS = traitSet(['tree-nuts', 'peanuts']);
const RENNET = traitSet(['rennet']);
const BARE_HEADING =
  /^(?:for the [\p{L} ]{1,30}|fillings?|toppings?|crust|base|sauce|marinade|dressing|glaze)$/iu;
const traitsOf = (diet: DietId): TraitSet => excludedTraits({ kind: 'diet', value: diet }) ?? 0;

/** A stand-in for "any other kind", which has nothing against any diet. */
const ANY_KIND: LineFood = { id: '', certain: 0, possible: 0, freeOf: 0, perhapsFreeOf: 0 };

function lineMentions(
  { foods, choices, unsure }: LineFoods,
  source: Source,
  optional: boolean,
): Mention[] {
  // Nobody reads the label of a second choice, or of what a line only talks of.
  const isSecond = (at: number): boolean =>
    unsure.includes(at) || choices.some(({ spare }) => spare.includes(at));
  return foods.map((food, at) => ({
    // Spreading objects here would take a third of the whole reading.
    place: source.place,
    index: source.index,
    text: source.text,
    food: isSecond(at) ? { ...food, possible: food.certain } : food,
    sure: !unsure.includes(at),
    againstClaim: unsure.includes(at) ? 'gives-way' : optional ? 'doubt' : 'breaks',
    alternatives: choices
      .filter(({ among }) => among.includes(at))
      .flatMap(({ among, open }) =>
        open ? ANY_KIND : among.flatMap((other) => foods[other] ?? []),
      ),
  }));
}

function yieldsTo(traits: TraitSet, mention: Mention): Mention['againstClaim'] {
  const hasWayOut = mention.alternatives?.some(({ certain }) => (certain & traits) === 0);
  // Hard cheeses are also made with vegetarian rennet.
  const answer =
    hasWayOut || (mention.food.certain & traits) === RENNET ? 'gives-way' : mention.againstClaim;
  // Nobody imitates nuts, and nobody with that allergy would take a tag's word against the recipe's.
  if (mention.food.certain & traits & NUTS && answer !== 'breaks')
    return mention.sure && !mention.alternatives ? 'breaks' : 'doubt';
  return answer;
}

/** An author who claims a diet vouches for the brands and the choices that keep to it. */
function underClaims(mention: Mention, claimed: TraitSet): DishFood {
  const { place, index, text, food, sure } = mention;
  const atStake = food.possible & claimed;
  if (atStake === 0) return { place, index, text, food, sure, vouched: 0 };
  const isCleared = yieldsTo(claimed, mention) === 'gives-way';
  const vouched = isCleared ? atStake : atStake & ~food.certain;
  const believed = {
    id: food.id,
    certain: food.certain & ~claimed,
    possible: food.possible & ~vouched,
    freeOf: food.freeOf | vouched,
    perhapsFreeOf: food.perhapsFreeOf | (atStake & ~vouched),
  };
  return { place, index, text, food: believed, sure, vouched };
}

/** A language that we cannot read shares some words with those that we can, but only some. */
function isUnreadable(lines: readonly CheckedLine[], leastKnown: number): boolean {
  const text = lines.map((line) => line.text).join('\n');
  const { known, all } = wordsKnown(text);
  return all - known >= 2 && known < all * leastKnown && guessLanguage(text) === null;
}

function gapsOf(
  { ingredients, steps = [], title = '', language }: Dish,
  lines: DishReading['lines'],
) {
  const gap = (why: Evidence['why'], source: Source): Evidence => ({ ...source, why, food: null });
  if (!lines.some(({ foods, understood }) => foods.length > 0 || !understood))
    return [gap('no-ingredients', { place: 'title', index: 0, text: title })];
  const unknown = lines
    .filter(({ understood }) => !understood)
    .map(({ line, text }): Source => ({ place: 'ingredient', index: line, text }));
  if (language && unknown.length === 0) return [];
  if (isUnreadable(ingredients, 2 / 3)) {
    const source = unknown[0] ?? {
      place: 'ingredient',
      index: 0,
      text: ingredients[0]?.text ?? '',
    };
    return [gap('unread-language', source)];
  }
  if (isUnreadable(steps, 1 / 4) && wordsKnown(steps.map(({ text }) => text).join(' ')).all > 8)
    return [gap('unread-language', { place: 'step', index: 0, text: steps[0]?.text ?? '' })];
  return unknown.map((source) => gap('unknown-word', source));
}

/**
 * A vegan cook's unknown spice is vegan, and with no ingredients a diet is the author's word. An
 * unknown word may still be a nut, and nobody has checked a claim in a language that we cannot read.
 */
function vouchedIn([gap]: readonly Evidence[], claimed: TraitSet): TraitSet {
  if (gap?.why === 'no-ingredients') return claimed;
  return gap?.why === 'unknown-word' ? claimed & ~NUTS : 0;
}

function proseMentions(dish: Dish, lines: DishReading['lines'], titleClaims: boolean): Mention[] {
  const { title = '', description = '', tags = [], ingredients, steps = [] } = dish;
  const listed = {
    foods: lines.flatMap(({ foods }) => foods),
    words: new Set(lines.flatMap(({ words }) => words)),
  };
  const reader = new ProseReader(listed, dish.language ?? null);
  const inTitle = reader.title(title, titleClaims);
  const inHeadings = ingredients.flatMap(({ text, heading }, index) => {
    const below = ingredients[index + 1];
    return heading ? reader.heading(text, index, below !== undefined && !below.heading) : [];
  });
  for (const { text, heading } of steps) if (heading) reader.stepHeading(text);
  return [
    ...steps.flatMap(({ text, heading }, index) =>
      heading ? [] : reader.step(text, index, titleClaims),
    ),
    ...inTitle,
    ...inHeadings,
    ...reader.description(description, 'description'),
    // A recipe's tags are mostly its shelves: "chicken sides". A video has nothing else to go by.
    ...(lines.length === 0 ? reader.description(tags.join('; ').replace(/_/g, ' '), 'tags') : []),
  ];
}

/** Sites often put their headings among the lines, with no mark. */
function withHeadingsMarked(lines: readonly CheckedLine[]): CheckedLine[] {
  return lines.map((line, at) => {
    const headsAmounts = /\p{N}/u.test(lines[at + 1]?.text ?? '');
    return !line.heading && headsAmounts && BARE_HEADING.test(line.text.trim())
      ? { ...line, heading: true }
      : line;
  });
}

export function readDish(given: Dish): DishReading {
  const dish = { ...given, ingredients: withHeadingsMarked(given.ingredients) };
  const { title = '', description = '', tags = [], diets = [], ingredients, language } = dish;
  const lines: DishReading['lines'] = [];
  const mentions: Mention[] = [];
  let underOptionalHeading = false;
  ingredients.forEach(({ text, heading }, line) => {
    if (heading) underOptionalHeading = isOptional(text);
    if (heading || !text.trim()) return;
    const read = readLineFoods(text, language);
    lines.push(Object.assign(read, { line, text }));
    const source = { place: 'ingredient', index: line, text } as const;
    mentions.push(...lineMentions(read, source, underOptionalHeading || isOptional(text)));
  });

  const inTitle = dietsClaimed(title);
  mentions.push(...proseMentions(dish, lines, inTitle.length > 0));
  const isBroken = (traits: TraitSet): boolean =>
    mentions.some((each) => each.food.certain & traits && yieldsTo(traits, each) === 'breaks');
  // A claim that is broken vouches for nothing, not even for the diets that follow from it.
  const claims = withImpliedDiets(
    [...diets, ...inTitle, ...tags.flatMap((tag) => dietsClaimed(tag.replace(/_/g, ' ')))].filter(
      (diet) => !isBroken(traitsOf(diet)),
    ),
  );
  const claimed = claims.reduce((traits, diet) => traits | traitsOf(diet), 0);
  const foods = mentions.map((mention) => underClaims(mention, claimed));
  const gaps = gapsOf(dish, lines);
  return {
    lines,
    title,
    description,
    foods,
    gaps,
    claims,
    vouchedInGaps: vouchedIn(gaps, claimed),
  };
}
