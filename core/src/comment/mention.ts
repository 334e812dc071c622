import type { Profile } from '../profile';
import { fold } from '../text';
import type { Standing } from '../visibility';

export type TypedMention = { start: number; end: number; typed: string };

/** Where the caret stands after an edit. Platforms report it before or after the text, or not at all. */
export function caretAfter(before: string, after: string): number {
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before[start] === after[start]) start++;
  let end = 0;
  while (start + end < shorter && before.at(-1 - end) === after.at(-1 - end)) end++;
  return after.length - end;
}

/** The name being typed after an @ at the caret. */
export function mentionAt(text: string, caret: number): TypedMention | null {
  const match = /(?<![\w@/])@([\p{L}\p{N}\p{M}_]{0,24})$/u.exec(text.slice(0, caret));
  if (!match) return null;
  const restOfWord = /^\w*/.exec(text.slice(caret))?.[0] ?? '';
  const end = match.index + match[0].length + restOfWord.length;
  return { start: match.index, end, typed: match[1] ?? '' };
}

export function withMention(text: string, { start, end }: TypedMention, handle: string): string {
  return `${text.slice(0, start)}@${handle} ${text.slice(end).replace(/^ /, '')}`;
}

export function answersTo(person: Pick<Profile, 'handle' | 'displayName'>, typed: string): boolean {
  const { handle, displayName } = person;
  const names = ` ${handle} ${handle.replace(/_/g, ' ')} ${fold(displayName)}`;
  return names.includes(` ${fold(typed)}`);
}

type Candidate = Pick<Profile, 'id' | 'handle' | 'displayName' | 'followerCount'>;

/** The exact handle, then people I follow, then the most followed. A bare @ offers only mine. */
export function mentionCandidates(
  people: readonly Candidate[],
  typed: string,
  standingTo: (id: string) => Standing,
): Candidate[] {
  return people
    .flatMap((person) => {
      const { self, blocked, follows } = standingTo(person.id);
      if (self || blocked || !(typed === '' ? follows : answersTo(person, typed))) return [];
      return { person, closeness: 2 * Number(person.handle === fold(typed)) + Number(follows) };
    })
    .sort((a, b) => b.closeness - a.closeness || b.person.followerCount - a.person.followerCount)
    .map(({ person }) => person);
}
