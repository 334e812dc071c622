import { LANGUAGES, type Language } from '../language';
import { fold } from '../text';
import { isJoined, keyAt, type Token } from './tokens';
import {
  ARABIC_SINGLES,
  COUNTS,
  MEASURES,
  PACKS,
  PROPERTIES,
  TIMES,
  TOUCHES,
  type SpellingRow,
} from './unit-table';
import { definitionOf, isMeasure, type AnyUnitId, type UnitId } from './units';
import { isArabic } from './words';

/** `language` is null for a spelling that several languages share, such as "g". */
export type Forms = { one: string; many: string; language: Language | null };
export type Spelling = Forms & { unit: AnyUnitId | null; form: 'one' | 'two' | 'many' };
export type UnitMatch = { spelling: Spelling; first: number; next: number };

const ROWS: Record<AnyUnitId, SpellingRow> = {
  ...MEASURES,
  ...PACKS,
  ...COUNTS,
  ...TOUCHES,
  ...TIMES,
  ...PROPERTIES,
};

export function formsIn(list: string, language: Language): Forms[] {
  return list.split(',').map((entry) => {
    const [one = '', rest = ''] = entry.trim().split(/[+/]/);
    return { one, many: entry.includes('/') ? rest : one + rest, language };
  });
}

export function formFor({ one, many }: Forms, count: number, language: Language | null): string {
  if (language === 'ar') return count >= 3 && count < 11 ? many : one;
  return (language === 'fr' ? count >= 2 : count > 1) ? many : one;
}

export function unitName(unit: UnitId, count: number, language: Language): string {
  const [usual] = formsIn(ROWS[unit][LANGUAGES.indexOf(language)] ?? unit, language);
  return usual ? formFor(usual, count, language) : unit;
}

/** "ملعقة كبيرة" gives "ملعقتان كبيرتان", "ملعقتين كبيرة" and so on. */
function arabicDuals(singular: string): string[] {
  return ['ان', 'ين', 'ي', ...(singular.includes('ة') ? ['ا'] : [])].flatMap((ending) => {
    const words = singular.split(' ');
    const duals = words.map((word) => word.replace(/ة$/, 'ت') + ending);
    return [duals.join(' '), [duals[0], ...words.slice(1)].join(' ')];
  });
}

/** Spellings by their words, so that the longest is found in one walk. */
type SpellingTree = { spelling: Spelling | null; longer: Map<string, SpellingTree> };
// Each is built on first use, and most cooks need only one.
let latinTree: SpellingTree | undefined;
let arabicTree: SpellingTree | undefined;

function buildTree(script: 'latin' | 'arabic'): SpellingTree {
  const root: SpellingTree = { spelling: null, longer: new Map() };
  const add = (text: string, spelling: Spelling) => {
    let node = root;
    for (const key of fold(text).match(/[^\s.-]+/g) ?? []) {
      const child = node.longer.get(key) ?? { spelling: null, longer: new Map() };
      node.longer.set(key, child);
      node = child;
    }
    if (!node.spelling) node.spelling = spelling;
    else if (node.spelling.language !== spelling.language) node.spelling.language = null;
  };
  const addAll = (unit: AnyUnitId | null, list: string, language: Language) => {
    for (const { one, many } of formsIn(list, language)) {
      const spelling = (form: Spelling['form']): Spelling => ({ one, many, language, unit, form });
      add(one, spelling('one'));
      if (one === many) continue;
      add(many, spelling('many'));
      if (language !== 'ar') continue;
      add(`${one}ا`, spelling('one'));
      for (const dual of arabicDuals(one)) add(dual, spelling('two'));
    }
  };
  const languages = LANGUAGES.filter((language) => (language === 'ar') === (script === 'arabic'));
  for (const unit of Object.keys(ROWS) as AnyUnitId[]) {
    for (const language of languages)
      addAll(unit, ROWS[unit][LANGUAGES.indexOf(language)] ?? '', language);
    if (script === 'arabic' || !isMeasure(unit)) continue;
    const { short, alternates = [] } = definitionOf(unit);
    addAll(unit, [short, ...alternates].join(), 'en');
  }
  if (script === 'arabic') addAll(null, ARABIC_SINGLES, 'ar');
  return root;
}

/** The longest unit that starts at this token, whatever dots, dashes and slashes stand inside it. */
export function unitAt(tokens: readonly Token[], first: number): UnitMatch | null {
  let match: UnitMatch | null = null;
  const key = keyAt(tokens, first);
  // "ºF" folds to the same key as the "of" in "2 of the eggs".
  if (key === 'of' && tokens[first]?.text === 'of') return null;
  const tree = isArabic(key)
    ? (arabicTree ??= buildTree('arabic'))
    : (latinTree ??= buildTree('latin'));
  let node = tree.longer.get(key);
  for (let next = first + 1; node; next += 1) {
    const { spelling, longer } = node;
    const mark = tokens[next]?.kind === 'mark' ? keyAt(tokens, next) : '';
    const dotted = mark === '.' && isJoined(tokens, next);
    if (spelling) {
      const abbreviated =
        dotted &&
        isMeasure(spelling.unit) &&
        next + 1 < tokens.length &&
        keyAt(tokens, next - 1).length <= 4;
      match = { spelling, first, next: abbreviated ? next + 1 : next };
    }
    if (dotted || mark === '-' || mark === '/') next += 1;
    node = longer.size > 0 ? longer.get(keyAt(tokens, next)) : undefined;
  }
  return match;
}
