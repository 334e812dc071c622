import { RECIPE_LIMITS } from '@cooking/core/recipe';
import { fitsLength } from '@cooking/core/text';

const LONGEST_LINE = RECIPE_LIMITS.ingredientText;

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

/** Ingredient lines from standard input, trimmed. Stops, naming it, at the first that cannot be one. */
export async function* inputLines(): AsyncGenerator<string[]> {
  let done = 0;
  for await (const lines of arrivingLines()) {
    const faulty = lines.find(faultOf);
    const sound = faulty ? lines.slice(0, lines.indexOf(faulty)) : lines;
    yield sound.map((line) => line.trim());
    done += sound.length;
    if (faulty) throw new Error(`Line ${done + 1} ${faultOf(faulty)}.`);
  }
}
