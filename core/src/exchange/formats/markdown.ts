import type { DraftLine } from '../draft';
import { linesOf } from '../plain-text';

const HEADING = /^(?:#{1,6} (.+)|\*\*([^*\d.!]{1,60})\*\*)$/;
const LIST_MARK = /^(?:\d{1,2}[.)]|[-*•])(?: |$)/;

/** Recipe managers allow a little Markdown, whose marks would show here as stray signs. */
export function withoutMarkdown(text: string): string {
  return text
    .replace(/\*\*([^*\n]+)\*\*/g, '$1')
    .replace(/\[([^[\]\n]+)\]\((https?:[^\s()]+)\)/g, '$1 ($2)');
}

export function markdownLines(text: string): DraftLine[] {
  return text.split(/\n[ \t]*\n/).flatMap((paragraph) =>
    linesOf(paragraph).map((line, at) => {
      const [, marked, bold] = HEADING.exec(line) ?? [];
      const heading = marked ?? bold;
      return {
        text: withoutMarkdown(heading ?? line),
        heading: heading ? true : undefined,
        afterBlank: at === 0,
      };
    }),
  );
}

/** The app numbers steps itself. */
export function markdownSteps(text: string): DraftLine[] {
  return markdownLines(text).map((line) => ({ ...line, text: line.text.replace(LIST_MARK, '') }));
}
