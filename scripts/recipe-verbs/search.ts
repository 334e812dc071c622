import { parseArgs } from 'node:util';
import { CUISINE_IDS } from '@cooking/core/cuisine';
import { DIET_IDS } from '@cooking/core/diet';
import { LANGUAGES } from '@cooking/core/language';
import {
  SEARCH_LIMITS,
  searchQuerySchema,
  splitIngredients,
  type SearchQuery,
} from '@cooking/core/search';
import { LIST_LIMITS } from '@cooking/core/search-lists';
import { searchFile, type Judged } from '../search-file';

const USAGE =
  'Usage: npm run recipes -- search FILE [--text T] [--with FOOD]... [--without FOOD]... [--diet ID]... [--cuisine ID]... [--have FOOD]... [--language L] [--doubtful]';

const EACH_FOOD = `foods, each of 1 to ${SEARCH_LIMITS.name} characters.`;
const INGREDIENTS_RULE = `--with and --without together take at most ${SEARCH_LIMITS.ingredients} ${EACH_FOOD}`;
const RULES: Record<string, string> = {
  text: `--text takes at most ${SEARCH_LIMITS.text} characters.`,
  ingredients: INGREDIENTS_RULE,
  without: INGREDIENTS_RULE,
  pantry: `--have takes at most ${LIST_LIMITS.pantry} ${EACH_FOOD}`,
  diets: `--diet must be one of ${DIET_IDS.join(', ')}.`,
  cuisines: `--cuisine must be one of ${CUISINE_IDS.join(', ')}.`,
  language: `--language must be one of ${LANGUAGES.join(', ')}.`,
};

function readOptions(args: string[]): { file: string; query: SearchQuery; withDoubtful: boolean } {
  const one = { type: 'string' } as const;
  const many = { ...one, multiple: true } as const;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      text: one,
      language: one,
      with: many,
      without: many,
      diet: many,
      cuisine: many,
      have: many,
      doubtful: { type: 'boolean' },
    },
  });
  const [file, ...extra] = positionals;
  if (!file || extra.length > 0) throw new Error(USAGE);
  const { data: query, error } = searchQuerySchema.safeParse({
    text: values.text,
    language: values.language,
    ingredients: values.with?.flatMap(splitIngredients),
    without: values.without?.flatMap(splitIngredients),
    pantry: values.have?.flatMap(splitIngredients),
    diets: values.diet,
    cuisines: values.cuisine,
  });
  if (error) throw new Error(RULES[String(error.issues[0]?.path[0])] ?? USAGE);
  return { file, query, withDoubtful: values.doubtful === true };
}

function explained({ title, findings }: Judged): string {
  const lines = findings().flatMap(({ evidence }) => evidence.map(({ text }) => text));
  return [title, ...new Set(lines.filter(Boolean))].map((text) => JSON.stringify(text)).join(', ');
}

export async function run(args: string[]): Promise<void> {
  const { file, query, withDoubtful } = readOptions(args);
  const { find, error } = await searchFile(file);
  const { titles, doubtful, heldBack, correction, closest, rewording } = find(query);
  for (const { from, to } of correction?.changes ?? [])
    console.error(`Corrected "${from}" to "${to}".`);
  if (rewording) console.error(`Nothing found. There are results for "${rewording}".`);
  for (const { title, leftOut } of closest)
    console.error(`Close, but for "${leftOut.join('", "')}": ${title}`);
  if (heldBack) console.error(`Left out: ${explained(heldBack)}`);
  for (const title of titles) console.log(JSON.stringify(title));
  if (withDoubtful) {
    for (const dish of doubtful) {
      console.error(`Check the label: ${explained(dish)}`);
      console.log(JSON.stringify(dish.title));
    }
  } else if (doubtful.length > 0) {
    console.error(`Check the label: ${doubtful.length} more, which --doubtful adds.`);
  }
  if (error) throw new Error(error);
}
