import { fold } from '../text';
import { keyAt, type Token } from './tokens';

const OPTIONAL =
  /\b(?:optional(?:ly)?|if (?:desired|you like|you want|liked|using)|opcional(?:es|mente)?|si se desea|facultati(?:f|ve)s?|optionnel(?:le)?s?|en option|si desire)\b|اختياري|حسب الرغبه/;
// In "50 g butter, plus more for the top (optional)" only the extra is optional.
const ONLY_THE_EXTRA = /\bplus (?:more|extra)\b|\bnot $/;
// In "2 wraps, you can toast them if you like" the choice is not whether to have them.
const ANOTHER_CHOICE = /\b(?:more|less|use|decide|choose|you (?:can|could|may))\b[^.(]*$/;
const LEAVING_OUT = /\b(?:omit|skip|leave (?:\w+ )?out|add)/;
/** Spares most lines the folding. Outside ASCII, any letter might fold into one of those words. */
const MAY_BE_OPTIONAL = /op[tc]io|if |facul|si [sd]|[^ -~¼-¾⅐-⅞⁄‐-”]/i;
const DECORATED = /^(?:#{1,6}\s|(?:\*\*|__)[^*_]+(?:\*\*|__):?$|[-=]{2}.*[-=]{2}$|\[[^\]]+\]$)/;
const FOR_THE =
  /^(?:for the|pour (?:la|le|les)|para (?:la|el|los|las)|لتحضير|لعمل) [^,:\d]+$|^pour l['’][^,:\d]+$|^لل\p{L}+$/iu;
const PURPOSE =
  /^(?:(?:for|para) \p{L}+|pour (?:servir|d[eé]corer|garnir|finir)|to (?:serve|garnish|finish|decorate|assemble))$/iu;

/** Cheap enough to ask of every line of every recipe: it does not parse the line. */
export function isOptional(line: string): boolean {
  if (!MAY_BE_OPTIONAL.test(line)) return false;
  const folded = fold(line);
  const match = OPTIONAL.exec(folded);
  if (!match) return false;
  const before = folded.slice(0, match.index);
  if (ONLY_THE_EXTRA.test(before)) return false;
  const isAboutAnother = ANOTHER_CHOICE.test(before) && !LEAVING_OUT.test(before);
  if (!match[0].startsWith('if ') || !isAboutAnother) return true;
  return /\boptional\b/.test(folded);
}

/** Spares most lines the patterns: after a number, only a colon makes a heading. */
export function mayBeHeading(tokens: readonly Token[]): boolean {
  return tokens[0]?.kind !== 'number' || keyAt(tokens, tokens.length - 1) === ':';
}

/** "Topping:", "For the sauce", "To serve", "## Dough". */
export function isHeading(line: string): boolean {
  if (/^\s*[*_]{0,2}\p{N}+[\s/.,]/u.test(line) || !/\p{L}/u.test(line)) return false;
  const text = line.trim();
  return /[:：]$/.test(text) || DECORATED.test(text) || FOR_THE.test(text) || PURPOSE.test(text);
}
