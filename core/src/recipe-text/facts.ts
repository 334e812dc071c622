import { tokenize } from '../ingredient';
import { recipeContentSchema, type RecipeContent } from '../recipe';
import { fold } from '../text';
import { DINERS } from '../words';
import { findDurations, readMinutes } from './durations';
import { readYield, yieldAmount, type RecipeYield } from './yield';

/** What a line such as "Serves 4" or "Prep: 10 min" says about the whole recipe. */
export type Fact =
  | { kind: 'yield'; value: RecipeYield }
  | { kind: 'total-time'; minutes: number }
  | { kind: 'part-time'; minutes: number; isPreparation: boolean }
  | { kind: 'source'; value: RecipeContent['source'] };

const YIELD_LABEL =
  /^(?:serves|servings?|yields?|makes|feeds|portions?|raciones|porciones|comensales|rinde|rendimiento|personnes|donne|يكفي|تكفي|عدد الحصص|عدد الاشخاص|الحصص|الكميه)(?: ?:| (?:about |ل ?)?\d| لشخصين| [a-z]+$)/;
const TOTAL_LABEL =
  /^(?:total(?: time)?|time|ready in|tiempo(?: total)?|temps(?: total)?|duree(?: totale)?|الوقت(?: الكلي| الاجمالي)?|المده) ?:? ?$/;
const PART_LABEL =
  /^(?:(?:prep|preparation|cook|cooking|bake|baking|rest|resting|chill|chilling)(?: time ?:?| ?:)|prep|(?:tiempo de |temps de )?(?:preparacion|coccion|reposo|preparation|cuisson|repos) ?:?|(?:وقت|مده) \S+ ?:?) ?$/;
const PREPARATION_LABEL = /prep|تحضير|اعداد|تجهيز/;
const SOURCE =
  /^(?:(?:source|from|fuente|المصدر) ?: ?)?(https?:\/\/(?:www\.)?([^\s/?#]+)(?:[/?#]\S*)?)$/i;
const LONGEST_FACT = 100;

function readYieldFact(text: string): Fact | null {
  const keys = tokenize(text)
    .filter(({ kind }) => kind === 'word')
    .map(({ key }) => key);
  const onlyDiners =
    keys.some((key) => DINERS.has(key) && !/^parts?$|^serve$/.test(key)) &&
    keys.every((key) => DINERS.has(key) || /^(?:for|para|pour|to|a|ل)$/.test(key));
  if (!onlyDiners && !YIELD_LABEL.test(fold(text))) return null;
  const value = readYield(text.replace(/\s?:$/, '').replace(/^[^:]*:/, ''));
  return yieldAmount(value) === null ? null : { kind: 'yield', value };
}

function readTimeFact(text: string): Fact | null {
  const [duration] = findDurations(text);
  if (!duration || /\p{L}/u.test(text.slice(duration.end))) return null;
  const label = fold(text.slice(0, duration.start)).replace(/(?:~|about|environ) ?$/, '');
  const minutes = readMinutes(text.slice(duration.start));
  if (minutes === null) return null;
  if (TOTAL_LABEL.test(label)) return { kind: 'total-time', minutes };
  const isPreparation = PREPARATION_LABEL.test(label);
  return PART_LABEL.test(label) ? { kind: 'part-time', minutes, isPreparation } : null;
}

/** The facts of a line that holds nothing else, as in "Serves 4 | Prep: 10 min". */
export function readFacts(line: string): Fact[] {
  const link = SOURCE.exec(line);
  if (link) {
    const source = recipeContentSchema.shape.source.safeParse({ name: link[2], url: link[1] });
    return source.success ? [{ kind: 'source', value: source.data }] : [];
  }
  if (line.length > LONGEST_FACT) return [];
  const parts = line
    // Recipe cards spell a unit twice, once for screen readers.
    .replace(/\b(minutes?|hours?) (?:mins?|hrs?)\b/g, '$1')
    .split(/[|·•;]|[,.] (?=\p{Lu})/u)
    .map((part) => part.replace(/^[^\p{L}\p{N}]+/u, '').trim());
  const facts = parts.flatMap((part) => readTimeFact(part) ?? readYieldFact(part) ?? []);
  return facts.length === parts.length ? facts : [];
}
