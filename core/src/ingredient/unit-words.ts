import { LANGUAGES, type Language } from '../language';
import { COUNTS, MEASURES, PACKS, TIMES, TOUCHES, type SpellingRow } from './unit-table';

/** Counts that may be all that a line says of its food: "2 rashers", "1 rack". */
const ALSO_FOODS = new Set(['bar', 'clove', 'ear', 'loaf', 'rack', 'rasher', 'rib']);

/** The units that are spelt as one word and name no food. Regular plurals are left out. */
export function unitWords(language: Language): string[] {
  return Object.entries<SpellingRow>({ ...MEASURES, ...PACKS, ...COUNTS, ...TOUCHES, ...TIMES })
    .filter(([unit]) => !ALSO_FOODS.has(unit))
    .flatMap(([, row]) => row[LANGUAGES.indexOf(language)]?.split(/[,/]/) ?? [])
    .map((spelling) => spelling.replace(/\+.*/, ''))
    .filter((spelling) => /^\p{L}+$/u.test(spelling));
}
