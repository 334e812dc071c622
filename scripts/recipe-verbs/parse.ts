import { parseArgs } from 'node:util';
import { ingredientFoods } from '@cooking/core/food';
import { parseIngredient, scaleQuantity, showIngredient } from '@cooking/core/ingredient';
import { LANGUAGES, languageSchema, type Language } from '@cooking/core/language';
import { RECIPE_LIMITS } from '@cooking/core/recipe';
import { fitsLength } from '@cooking/core/text';

const TIMES = { least: 0.001, most: 1000 };
const LONGEST_LINE = RECIPE_LIMITS.ingredientText;

type Options = { language: Language | null; times: number };

function readOptions(args: string[]): Options {
  const { values } = parseArgs({
    args,
    options: { language: { type: 'string' }, times: { type: 'string', default: '1' } },
  });
  const language = languageSchema.optional().safeParse(values.language);
  if (!language.success)
    throw new Error(`--language must be one of ${LANGUAGES.join(', ')}, not "${values.language}".`);
  const times = Number(values.times);
  if (!(times >= TIMES.least && times <= TIMES.most)) {
    throw new Error(
      `--times must be a number from ${TIMES.least} to ${TIMES.most}, not "${values.times}".`,
    );
  }
  return { language: language.data ?? null, times };
}

function describe(line: string, { language, times }: Options): string {
  const parsed = parseIngredient(line, language);
  const { unit, name } = parsed;
  const { qty, qtyMax } =
    parsed.qty === null
      ? parsed
      : scaleQuantity({ qty: parsed.qty, qtyMax: parsed.qtyMax, unit }, times);
  const foods = parsed.heading ? [] : ingredientFoods(line, language);
  const { text } = showIngredient(parsed, { times });
  return JSON.stringify({ qty, qtyMax, unit, name, foods, text });
}

/** The lines of standard input, as many at a time as have arrived. */
async function* arrivingLines(): AsyncGenerator<string[]> {
  const decoder = new TextDecoder();
  let rest = '';
  for await (const bytes of process.stdin) {
    const lines = (rest + decoder.decode(bytes, { stream: true })).split(/\r\n|\r(?!$)|\n/);
    rest = lines.pop() ?? '';
    yield fitsLength(rest, LONGEST_LINE + 1) ? lines : [...lines, rest];
  }
  rest += decoder.decode();
  if (rest) yield [rest.replace(/\r$/, '')];
}

function faultOf(line: string): string | null {
  if (/[\0\ufffd]/.test(line)) return 'is not text in UTF-8';
  return fitsLength(line, LONGEST_LINE) ? null : `is over the limit of ${LONGEST_LINE} characters`;
}

export async function run(args: string[]): Promise<void> {
  const options = readOptions(args);
  let done = 0;
  for await (const lines of arrivingLines()) {
    const faulty = lines.find(faultOf);
    const sound = faulty ? lines.slice(0, lines.indexOf(faulty)) : lines;
    process.stdout.write(sound.map((line) => `${describe(line.trim(), options)}\n`).join(''));
    done += sound.length;
    if (faulty) throw new Error(`Line ${done + 1} ${faultOf(faulty)}.`);
  }
}
