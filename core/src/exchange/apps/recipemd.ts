// RecipeMD: a title, a description, tags in italics and yields in bold, then a rule above each list.
import { type Fields, heading, paragraphs, type Reader } from './fields';
import { piecesFrom, unwrapped } from './text-layout';

const RULE = /^ {0,3}(?:[-*_] ?){3,}[ \t]*$/m;
const TAGS = /^([*_])([^*_]+)\1$/;
const YIELDS = /^(?:\*\*|__)(\p{N}[^*_]*)(?:\*\*|__)$/u;
const ITEM = /^\s*(?:[-*+]|\d+[.)](?= +[*_])) +(.*)/;
const AMOUNT = /^([*_])([^*_]+)\1(?![*_])/;
const GROUP = /^#{2,6} +(.+)/;
/** Ordinary Markdown titles its lists, and is read as plain text. */
const LIST_TITLE = /^#+ *(?:ingr[eé]dient|method|direction|instruction|steps|pr[eé]para)/im;

/** The comma of "1,5 l" divides nothing. */
function commaList(text = ''): string[] {
  return text.split(/,(?!\d)|(?<!\d),/).map((item) => item.trim());
}

/** Null if anything but items and their groups is there. */
function ingredientsOf(list: string): string[] | null {
  const ingredients: string[] = [];
  for (const line of list.split('\n').filter((one) => one.trim())) {
    const [item, group] = [ITEM.exec(line)?.[1], GROUP.exec(line)?.[1]];
    if (item) ingredients.push(item.replace(AMOUNT, '$2 ').replace(/ +/g, ' '));
    else if (group) ingredients.push(heading(group));
    else if (/^\s/.test(line)) ingredients.push(`${ingredients.pop() ?? ''} ${line.trim()}`);
    else return null;
  }
  return ingredients.length > 0 ? ingredients : null;
}

function fieldsOf(text: string): Fields | null {
  const [head = '', list = '', ...method] = text.split(RULE);
  const ingredients = LIST_TITLE.test(head + list) ? null : ingredientsOf(list);
  const [title = '', ...below] = head.split('\n');
  const blocks = below
    .join('\n')
    .split(/\n\s*\n/)
    .map((block) => block.trim());
  const tags = blocks.findLast((block) => TAGS.test(block));
  const yields = blocks.findLast((block) => YIELDS.test(block));
  const hasAmounts = /^\s*\S+ +[*_]\p{N}/mu.test(list);
  if (!ingredients || (/^[-*+] /m.test(head) && !hasAmounts) || !(tags || yields || hasAmounts))
    return null;
  const [made, ...others] = commaList(YIELDS.exec(yields ?? '')?.[1]);
  return {
    title: title.slice(2),
    description: paragraphs(blocks.filter((block) => block !== tags && block !== yields)),
    tags: commaList(TAGS.exec(tags ?? '')?.[2]),
    yield: others.length > 0 ? `${made} (${others.join(', ')})` : made,
    ingredients,
    steps: unwrapped(method.join('\n')),
  };
}

export const readRecipeMd: Reader = async ({ text, pause }) => {
  if (!text.startsWith('# ')) return null;
  const recipes: Fields[] = [];
  for (const piece of piecesFrom(text, /^# /gm)) {
    const fields = fieldsOf(piece);
    if (!fields) return null;
    recipes.push(fields);
    await pause();
  }
  return recipes.map((fields) => ({ title: fields.title, read: () => fields }));
};
