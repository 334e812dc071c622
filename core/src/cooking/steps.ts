import type { StepLine } from '../recipe';
import { findDurations, withoutOwnNumber } from '../recipe-text';

/** Anything longer says how long a dish keeps. */
const LONGEST_OFFERED_SEC = 24 * 60 * 60;
const MOST_OFFERED = 6;

export type Numbered<Line> = Line & { number: number; section: string | null };

/** The lines that are not headings, numbered from 1, each with the heading above it. */
export function numbered<Line extends { heading: boolean; text: string }>(
  lines: readonly Line[],
): Numbered<Line>[] {
  const result: Numbered<Line>[] = [];
  let section: string | null = null;
  for (const line of lines) {
    if (line.heading) section = line.text;
    else {
      const number = result.length + 1;
      result.push({ ...line, text: withoutOwnNumber(line.text, number), number, section });
    }
  }
  return result;
}

/** In seconds: the author's own timer, then each other length of time in the text. */
export function offeredTimers({ text, timerSec }: Pick<StepLine, 'text' | 'timerSec'>): number[] {
  const mentioned = findDurations(text)
    .map(({ seconds }) => seconds)
    .filter((seconds) => seconds <= LONGEST_OFFERED_SEC);
  const all = timerSec === null ? mentioned : [timerSec, ...mentioned];
  return [...new Set(all)].slice(0, MOST_OFFERED);
}

export type Segment = { startSec: number; endSec: number };

/** From a step's moment to the next moment in the video, which need not be the next step's. */
export function segmentOf(
  { videoSec: startSec }: StepLine,
  steps: readonly StepLine[],
  durationSec: number,
): Segment | null {
  if (startSec === null || startSec >= durationSec) return null;
  const later = steps.flatMap(({ videoSec }) =>
    videoSec !== null && videoSec > startSec ? videoSec : [],
  );
  return { startSec, endSec: Math.min(durationSec, ...later) };
}
