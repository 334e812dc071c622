import { parseJson } from './json';

const KEY = 'recipeIngredient';
const STRING_OR_BRACE = /"[^"\\]*(?:\\.[^"\\]*)*"?|[{}]/g;
const LONGEST_SCRIPT = 5_000_000;
/** Next.js sends JSON-LD as a string, in JSON, in a string. */
const DEEPEST_QUOTING = 3;

function parsedOrNull(text: string): unknown {
  try {
    return parseJson(text);
  } catch {
    // A script is not JSON, so what looks like a string or an object in it need not be one.
    return null;
  }
}

/** The recipes that a script holds as data, for a page that writes its JSON-LD once it runs. */
export function recipesInScript(script: string, depth = 0): unknown[] {
  if (depth > DEEPEST_QUOTING || script.length > LONGEST_SCRIPT || !script.includes(KEY)) return [];
  const found: unknown[] = [];
  const opened: number[] = [];
  let recipeStart: number | undefined;
  for (const { 0: token, index } of script.matchAll(STRING_OR_BRACE)) {
    if (token === '{') opened.push(index);
    else if (token === '}') {
      if (opened.pop() !== recipeStart || recipeStart === undefined) continue;
      found.push(parsedOrNull(script.slice(recipeStart, index + 1)));
      recipeStart = undefined;
    } else if (token === `"${KEY}"`) recipeStart ??= opened.at(-1);
    else if (token.includes(KEY))
      found.push(recipesInScript(String(parsedOrNull(token)), depth + 1));
  }
  return found;
}
