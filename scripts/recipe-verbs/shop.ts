import { parseArgs } from 'node:util';
import { blankEntry, oneLine, type ShoppingEntry } from '@cooking/core/shopping';
import { shoppingItems } from '@cooking/core/shopping-totals';
import { inputLines } from './input-lines';

/** Each line of standard input is an ingredient of a different recipe. */
export async function run(args: string[]): Promise<void> {
  parseArgs({ args });
  const typed: string[] = [];
  for await (const lines of inputLines()) typed.push(...lines.filter(Boolean));
  const blank = blankEntry('recipe');
  const entries = typed.map((line, at): ShoppingEntry => ({
    ...blank,
    id: String(at),
    title: '',
    text: oneLine(line),
  }));
  for (const { name, amount, lines } of shoppingItems(entries, 'en')) {
    const behind = lines.map(({ entryId }) => typed[Number(entryId)]);
    process.stdout.write(`${JSON.stringify({ name, amount, lines: behind })}\n`);
  }
}
