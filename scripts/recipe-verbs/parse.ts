import { parseArgs } from 'node:util';
import { ingredientFoods } from '@cooking/core/food';
import { parseIngredient, scaleQuantity, showIngredient } from '@cooking/core/ingredient';
import { LANGUAGES, languageSchema, type Language } from '@cooking/core/language';
import { inputLines } from './input-lines';

const TIMES = { least: 0.001, most: 1000 };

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

export async function run(args: string[]): Promise<void> {
  const options = readOptions(args);
  for await (const lines of inputLines()) {
    process.stdout.write(lines.map((line) => `${describe(line, options)}\n`).join(''));
  }
}
