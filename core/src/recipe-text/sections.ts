import { findFoods } from '../food';
import { isHeading, parseIngredient, tokenize, wordSet } from '../ingredient';
import { fold } from '../text';
import { endsSentence, isWrapped, type TextLine } from './lines';

export type Section = 'about' | 'ingredients' | 'steps' | 'notes';
export type SectionTitle = { section: Section; rest: string };

const TITLES: [Section, RegExp][] = [
  [
    'ingredients',
    /^(?:(?:the |les |los )?ingrediente?s?(?: list| ?1x ?2x ?3x)?|necesitas|necesitaras|il (?:vous|te) faut|(?:what )?you(?: will| ll)? need|shopping list|(?:ال)?(?:مكونات|مقادير))$/,
  ],
  [
    'steps',
    /^(?:(?:the )?method|directions?|(?:step by step |cooking )?instructions?|step by step|steps|preparation|procedure|how to|what to do|paso a paso|(?:modo de )?preparacion|elaboracion|instrucciones|pasos|procedimiento|etapes|methode|realisation|(?:طريقه|خطوات) (?:التحضير|العمل|الاعداد)|الطريقه|التحضير|الخطوات)$/,
  ],
  [
    'notes',
    /^(?:(?:recipe |cook s )?notes?|tips?|nutrition(?: facts)?|equipment|variations?|storage|notas?|consejos?|astuces?|conseils?|remarques?|ملاحظات|ملاحظه|نصايح)$/,
  ],
];

const VERBS = wordSet(`
  add bake beat blend boil bring chop combine cook cover cut drain fold fry heat knead let melt mix
  place pour preheat put remove season serve simmer soak spread sprinkle stir take then toss wash whisk
  in once when meanwhile peel mash
  anade anadir agrega agregar bate batir calienta calentar cocina cocer corta cortar deja dejar freir
  hornea hornear mezcla mezclar pela pelar pon poner precalienta precalentar servir sirve
  ajouter ajoutez battre battez couper coupez cuire dans enfourner enfournez faire faites laisser
  laissez melanger melangez mettre mettez prechauffer prechauffez servez verser versez
  اخلط اخلطي نخلط يخلط اضف اضيفي نضيف يضاف ضع ضعي نضع يوضع سخن سخني اترك اتركي يترك اغسل اغسلي
  قدم قدمي يقدم اطبخ اخبز اخفق اخفقي`);
const HOW_TO_MAKE =
  /^(?:how to (?:make|cook)|como (?:hacer|preparar)|comment (?:faire|preparer)|طريقه (?:عمل|تحضير))(?: |$)/;
const LONGEST_TITLE = 80;

/**
 * "Ingredients", "Method:", "Ingrédients (pour 4 personnes)". `rest` is what follows the title.
 * "How to make flan" heads the steps only once the recipe `isUnderWay`: at the top it is its title.
 */
export function readSectionTitle(text: string, isUnderWay = false): SectionTitle | null {
  const split = text.search(/[:(]| (?:for|para|pour) |$/i);
  if (split > LONGEST_TITLE) return null;
  const words = fold(text.slice(0, split))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  const section =
    isUnderWay && HOW_TO_MAKE.test(words)
      ? 'steps'
      : TITLES.find(([, title]) => title.test(words))?.[0];
  const rest = text
    .slice(split)
    .replace(/^:/, '')
    .trim()
    .replace(/^\(([^()]*)\) ?:?$/, '$1:');
  return section ? { section, rest } : null;
}

export function startsWithVerb(text: string): boolean {
  return VERBS.has(fold(/^[\p{L}\p{M}]+/u.exec(text)?.[0] ?? ''));
}

type Look = 'amount' | 'food' | 'short' | 'prose' | 'instruction' | 'heading';

function lookOf({ text, marker }: TextLine): Look {
  const opening = text.slice(0, 300);
  const words = tokenize(opening).filter(({ kind, depth }) => kind !== 'mark' && depth === 0);
  if (marker === 'title' || (isHeading(text) && words.length <= 6)) return 'heading';
  if (VERBS.has(words[0]?.key ?? '')) return 'instruction';
  const { reading, unit } = parseIngredient(opening);
  const isSentence = words.length > 9 || (endsSentence(text) && words.length > 3);
  if ((reading === 'amount' || unit) && (!isSentence || words[0]?.kind === 'number'))
    return 'amount';
  if (marker === 'number' && words.length > 3) return 'instruction';
  if (isSentence) return 'prose';
  return marker === 'bullet' || (words.length <= 4 && findFoods(opening).length > 0)
    ? 'food'
    : 'short';
}

/** Whether the first line of a text is already part of a list, so that the recipe has no title. */
export function startsList(line: TextLine, next?: TextLine): boolean {
  if (line.marker !== null) return line.marker !== 'title';
  const look = lookOf(line);
  // "3 Bean Chili" stands apart from the list under it.
  const standsApart =
    next !== undefined &&
    (next.afterBlank || readSectionTitle(next.text)?.section === 'ingredients');
  if (look === 'amount') return !standsApart || parseIngredient(line.text).unit !== null;
  return look === 'heading' ? !standsApart : look === 'instruction' && endsSentence(line.text);
}

/**
 * Where no titles say so, finds the run of lines that is the ingredient list: prose before it is
 * the description, and everything after it is the method.
 */
export function findIngredientRun(
  lines: readonly TextLine[],
  startsAtOnce: boolean,
): { first: number; next: number } {
  const looks = lines.map(lookOf);
  lines.forEach((line, index) => {
    const [above, look] = [lines[index - 1], looks[index - 1]];
    if (
      above &&
      look &&
      !line.marker &&
      !line.afterBlank &&
      (isWrapped(above, line) || (line.indented && above.marker === 'bullet'))
    )
      looks[index] = look;
  });
  let first = startsAtOnce
    ? 0
    : looks.findIndex((look) => look === 'amount' || look === 'food' || look === 'instruction');
  if (first < 0) return { first: 0, next: 0 };
  let next = first;
  for (; next < lines.length; next += 1) {
    const isAside =
      looks[next + 1] === 'amount' &&
      lines[next + 1]?.marker === lines[next]?.marker &&
      !lines[next]?.afterBlank;
    const startsNumbering =
      next > first &&
      lines[next]?.marker === 'number' &&
      lines[first]?.marker !== 'number' &&
      looks[next] !== 'amount';
    if (looks[next] === 'instruction' || startsNumbering || (looks[next] === 'prose' && !isAside))
      break;
  }
  while (looks[first - 1] === 'heading') first -= 1;
  while (next > first && looks[next - 1] === 'heading') next -= 1;
  return { first, next };
}
