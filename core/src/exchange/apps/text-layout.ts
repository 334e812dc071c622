const NUMBERED = /^(?:\d{1,2}[.)>]|[-*•])\s/;
const MARGIN = { least: 50, most: 90 };

/** The text from each match of `start` up to the next. What precedes the first is dropped. */
export function piecesFrom(text: string, start: RegExp): string[] {
  const places = Array.from(text.matchAll(start), ({ index }) => index);
  return places.map((place, at) => text.slice(place, places[at + 1]));
}

/** Makes one line of each paragraph, if the text was broken at a margin. */
export function unwrapped(text: string): string[] {
  const lines = text.split('\n').map((line) => line.trim());
  const isFull = (at: number): boolean => (lines[at]?.length ?? 0) >= MARGIN.least;
  const isWrapped =
    lines.every((line) => line.length <= MARGIN.most) &&
    lines.some((line, at) => isFull(at - 1) && /^\p{Ll}/u.test(line));
  const joined: string[] = [];
  lines.forEach((line, at) => {
    const follows = isFull(at - 1) || (!!lines[at - 1] && /^\p{Ll}/u.test(line));
    if (isWrapped && follows && line && !NUMBERED.test(line))
      joined.push(`${joined.pop()} ${line}`);
    else if (line) joined.push(line);
  });
  return joined;
}

/** The words of "-----SAUCE-----" or "*** Sauce ***". Empty for any other line. */
export function ruledTitle(line: string): string {
  const isRuled = /^[-=*]{2}.*[-=*]{2}$|^\p{Lu}[\p{Lu} ]*--+$/u.test(line);
  return isRuled ? (/[^-=* ](?:.*[^-=* ])?/.exec(line)?.[0] ?? '') : '';
}

/** In fixed columns, a line with no amount that starts with a dash goes on from the one above. */
export function withContinuations(lines: readonly string[]): string[] {
  const whole: string[] = [];
  for (const line of lines) {
    const rest = /^-{1,2}\s*(\S.*)/.exec(line)?.[1];
    const hasLineAbove = whole.length > 0 && !whole.at(-1)?.startsWith('## ');
    whole.push(rest && hasLineAbove ? `${whole.pop()} ${rest}` : (rest ?? line));
  }
  return whole;
}
