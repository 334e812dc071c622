import { exclusionsNamed, judge, readDish, type Dish, type Verdict } from '.';

export const textLines = (...lines: string[]): { text: string }[] =>
  lines.map((text) => ({ text }));

type Sketch = Omit<Dish, 'ingredients' | 'steps'> & { lines: string[]; steps?: string[] };

/** The verdict for someone who avoids what the name stands for. */
export function verdictOn(
  { lines, steps = [], ...rest }: Sketch,
  avoided: string,
): Verdict | undefined {
  const dish = readDish({ ...rest, ingredients: textLines(...lines), steps: textLines(...steps) });
  const [exclusion] = exclusionsNamed(avoided, 'en');
  return exclusion && judge(dish, exclusion).verdict;
}
