import { HANDLE_LIMIT } from '../profile';
import { withWesternDigits } from '../text';
import type { Mention } from './comment';

// Arabic joins "and" to the next word and Chinese has no spaces, so only a Latin letter before
// the @ makes it an e-mail address.
const HANDLE = `(?<![\\w@/])@([A-Za-z0-9_]{3,${HANDLE_LIMIT}})(?!\\w)`;
const HASHTAG = '(?<![\\w#/&])#(?=[\\p{N}_]*\\p{L})([\\p{L}\\p{N}\\p{M}_]+)';
const CLOCK = '(?<![\\w:])(\\d{1,2}):([0-5]\\d)(?!\\w|:\\d)';
const LINK = new RegExp([HANDLE, HASHTAG, CLOCK].join('|'), 'gu');

const MOST_PARAGRAPHS = 12;

export type TextPart = { text: string } & (
  | { type: 'plain' }
  | { type: 'mention'; personId: string }
  | { type: 'hashtag' }
  | { type: 'time'; seconds: number }
);

export type TextLinks = { mentions: readonly Mention[]; durationSec: number | null };

export function handlesIn(text: string): string[] {
  const handles = [...text.matchAll(LINK)].flatMap(([, handle]) => handle?.toLowerCase() ?? []);
  return [...new Set(handles)];
}

function linkOf(text: string, match: RegExpExecArray, links: TextLinks): TextPart | null {
  const [, handle, hashtag, minutes, seconds] = match;
  if (hashtag) return { type: 'hashtag', text };
  if (handle) {
    const mention = links.mentions.find((bound) => bound.handle === handle.toLowerCase());
    return mention ? { type: 'mention', text, personId: mention.id } : null;
  }
  const at = Number(minutes) * 60 + Number(seconds);
  return at <= (links.durationSec ?? -1) ? { type: 'time', text, seconds: at } : null;
}

/** Joined, the parts are the text. A handle is a link only if bound, a time only if in the video. */
export function partsOf(text: string, links: TextLinks): TextPart[] {
  const parts: TextPart[] = [];
  let from = 0;
  for (const match of withWesternDigits(text).matchAll(LINK)) {
    const end = match.index + match[0].length;
    const link = linkOf(text.slice(match.index, end), match, links);
    if (!link) continue;
    parts.push({ type: 'plain', text: text.slice(from, match.index) }, link);
    from = end;
  }
  parts.push({ type: 'plain', text: text.slice(from) });
  return parts.filter((part) => part.text !== '');
}

/** Blank lines go and the last lines run together, so that no comment fills screens. */
export function paragraphsOf(text: string): string[] {
  const lines = text.split(/[\n\r\u2028\u2029]/).filter((line) => line.trim() !== '');
  const rest = lines.splice(MOST_PARAGRAPHS - 1);
  return rest.length > 0 ? [...lines, rest.join(' ')] : lines;
}

export function soundsLikeQuestion(text: string): boolean {
  return /[?¿؟？]/.test(text.replace(/https?:\/\/\S+/g, ''));
}
