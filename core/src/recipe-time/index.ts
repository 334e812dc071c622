// Sources often state a total that leaves out the rising, marinating or slow cooking.
import type { Post } from '../post';
import type { RecipeContent } from '../recipe';
import { findDurations } from '../recipe-text/durations';
import { fold } from '../text';

type TimedStep = { text: string; heading?: boolean; timerSec?: number | null };
type Timed = Pick<RecipeContent, 'totalMinutes'> & { steps?: readonly TimedStep[] };

const NIGHT_MINUTES = 8 * 60;
const LONG_WAIT_MINUTES = 4 * 60;
const LOOK_BACK = 120;
/** How far beyond the total the steps may go: authors round, and steps overlap without saying so. */
const SLACK = { oneStep: 1.15, allSteps: 1.5, minutes: 3 };

/** Matches any of these in folded text, as whole words. */
function anyOf(phrases: string): RegExp {
  return new RegExp(`(?:^|[^\\p{L}])[وف]?(?:${phrases.split(/,\s+/).join('|')})(?!\\p{L})`, 'u');
}

const SENTENCE_END = /[!?;؟؛\n]|\.(?=\s+\p{Lu}|\s+\p{Lo})/u;
const NOTES_HEADING = anyOf('notes?, tips?, variations?, storage, notas?, consejos?, ملاحظات');
/** Anywhere in a sentence, these make it advice and not a task. */
const ADVICE = anyOf(
  `ahead, in advance, leftovers?, reheat\\p{L}*, optional\\p{L}*, alternativ\\p{L}*, otherwise, ideally,
  if (?:desired|possible|you (?:like|want|wish|prefer|can|have time)), opcional\\p{L}*, antelacion,
  facultatif, avance, اختياري`,
);
/** Before a time, these say how long the dish keeps, or offer another way. */
const NOT_A_TASK = anyOf(
  `stores?, stored, storing, keeps, kept, keep (?:well|for|fresh), (?:will|should|to) (?:keep|last),
  lasts, good for, if, (?:you|it|they) can, can (?:be|also), could, may, might, better, best, note,
  si, se conservan?, aguantan?, guarda\\p{L}*, puede[ns]?, conserve\\p{L}*, se garde\\p{L}*, peut,
  peuvent, pouvez, يحفظ, تحفظ, يمكن\\p{L}*, اذا`,
);
/** Before a time that is a most, an interval or the other of two choices. */
const NOT_A_LEAST = new RegExp(
  `${
    anyOf(
      `up to, at most, max\\p{L}*, or, within, every, last, (?:more|longer|less) than, preferably, even, to, hasta, cada, o,
      ultimos, jusqu'a, toutes les, ou, حتي, كل, او`,
    ).source
  }(?: (?:about|around|even|for|of|the|a|leave|let))*[ ~]*$`,
  'u',
);
const OVERNIGHT = anyOf(
  'over ?night, toda la noche, toute (?:la|une) nuit, une nuit, طوال الليل, ليله كامله',
);
const OFFERS_CHOICE = anyOf('or, o, ou, او');
const AT_ONCE = anyOf(
  'immediately, (?:right|straight) away, a few minutes, enseguida, aussitot, فورا',
);
const ALONGSIDE = anyOf(
  'meanwhile, while, meantime, same time, mientras, pendant (?:ce|que), entre-temps, الاثناء, بينما',
);

function sentenceMinutes(sentence: string): number {
  const text = fold(sentence);
  if (ADVICE.test(text)) return 0;
  const times = findDurations(text).map(({ seconds, start }) => ({ minutes: seconds / 60, start }));
  const night = OVERNIGHT.exec(text);
  if (night) times.push({ minutes: NIGHT_MINUTES, start: night.index + 1 });
  const least = times
    .filter(({ start }) => {
      const before = text.slice(Math.max(0, start - LOOK_BACK), start);
      return !NOT_A_TASK.test(before) && !NOT_A_LEAST.test(before);
    })
    .map(({ minutes }) => minutes);
  if (least.length === 0) return 0;
  if (!OFFERS_CHOICE.test(text)) return Math.max(...least);
  // "8 hours on low, or on high for 4 hours"; "serve immediately, or chill for an hour"
  return AT_ONCE.test(text) ? 0 : Math.min(...times.map(({ minutes }) => minutes));
}

/** The least that the steps take by their own words and timers: the longest, and all in turn. */
function stepMinutes(steps: readonly TimedStep[]): { longest: number; inTurn: number } {
  let [inTurn, longest] = [0, 0];
  let underNotes = false;
  for (const { text, heading, timerSec } of steps) {
    if (heading) underNotes = NOTES_HEADING.test(fold(text)) || ADVICE.test(fold(text));
    if (heading || underNotes) continue;
    const minutes = Math.max(
      (timerSec ?? 0) / 60,
      ...text.split(SENTENCE_END).map(sentenceMinutes),
    );
    const repeatsLongWait = minutes === longest && minutes >= LONG_WAIT_MINUTES;
    if (minutes > 0 && !repeatsLongWait && !ALONGSIDE.test(fold(text))) inTurn += minutes;
    longest = Math.max(longest, minutes);
  }
  return { longest, inTurn };
}

/** If the steps plainly take longer than the stated total, the least that they take. */
export function minutesBeyondTotal({ totalMinutes, steps = [] }: Timed): number | null {
  if (totalMinutes === null) return null;
  const { longest, inTurn } = stepMinutes(steps);
  if (longest > totalMinutes * SLACK.oneStep + SLACK.minutes) return Math.floor(longest);
  return inTurn > totalMinutes * SLACK.allSteps + SLACK.minutes ? Math.floor(inTurn) : null;
}

/** The stated total, or null if there is none or the steps contradict it. */
export function believedMinutes(recipe: Timed): number | null {
  return minutesBeyondTotal(recipe) === null ? recipe.totalMinutes : null;
}

/** What a post's card says of its recipe. */
export function recipeOnPost(
  id: string,
  recipe: Timed & Pick<RecipeContent, 'title'>,
): NonNullable<Post['recipe']> {
  return { id, title: recipe.title, totalMinutes: believedMinutes(recipe) };
}
