/**
 * Everything that is looked up is a term. A word stands for itself; any other term starts with a
 * sign that no word can hold.
 */
export const SIGN = {
  food: '=',
  fullTitle: '$',
  hashtag: '#',
  handle: '@',
  /** A word of a creator's own profile. */
  profileWord: '%',
  cuisine: '^',
  /** A diet that the author claims and the ingredients do not contradict. */
  tagged: '+',
  /** A diet that is broken, or an allergen that is present. */
  contains: '!',
  checkLabel: '?',
} as const;

/** The word that a term of a post or of a profile stands for, if any. */
export function wordOf(term: string): string | null {
  const word = term.startsWith(SIGN.profileWord) ? term.slice(1) : term;
  return /^\p{L}/u.test(word) ? word : null;
}

/** Where in a document a term stands. Each ingredient has its own place, from `ingredient` on. */
export const PLACE = {
  facts: 0,
  title: 1,
  tags: 2,
  creator: 3,
  notes: 4,
  description: 5,
  ingredient: 6,
} as const;

export type SearchField = Exclude<keyof typeof PLACE, 'facts'>;

export const PLACE_BITS = 9;
export const LAST_PLACE = (1 << PLACE_BITS) - 1;

/** One string takes far less memory, and parses faster, than the arrays that it stands for. */
export function packTerms(
  fields: Partial<Record<Exclude<keyof typeof PLACE, 'ingredient'>, string[]>>,
  ingredients: string[][] = [],
): string {
  const { facts = [], title = [], tags = [], creator = [], notes = [], description = [] } = fields;
  const places = [facts, title, tags, creator, notes, description, ...ingredients];
  const kept = places.slice(0, LAST_PLACE);
  if (places.length > LAST_PLACE) kept.push(places.slice(LAST_PLACE).flat());
  return kept.map((terms) => [...new Set(terms)].join(' ')).join('|');
}

export function unpackTerms(packed: string): string[][] {
  return packed.split('|').map((terms) => (terms ? terms.split(' ') : []));
}

export function signed(sign: string, values: readonly string[]): string[] {
  return values.map((value) => sign + value);
}

/** The values of those terms that carry the sign. */
export function unsigned(sign: string, terms: readonly string[]): string[] {
  return terms.filter((term) => term.startsWith(sign)).map((term) => term.slice(sign.length));
}
