import type {
  CommentList,
  CreatorNote,
  findAnswers,
  listLineNotes,
  StoredComment,
} from '@cooking/core/comment';
import { creatorNoteOf, NOTES_BESIDE_A_LINE } from '@cooking/core/comment';
import { similarQuestions } from '@cooking/core/comment-words';
import type { Page } from '@cooking/core/contract';
import type { Caller, InputOf } from '../shared/serve';
import { storedPage, withAnswers } from './lists';
import { loadDigests } from './search';
import { loadLines, readable } from './show';
import { commentsAsOf } from './store';
import { visitPost, type Visit } from './visit';

const NOTES_AT_ONCE = 40;
const QUESTIONS_TRIED = 5;
const ANSWERS_OFFERED = 2;

async function notesOf(rows: StoredComment[], visit: Visit): Promise<CreatorNote[]> {
  const open = rows.filter(({ state }) => state === 'shown');
  const shown = await readable(await withAnswers(open, visit), visit);
  return shown
    .filter(({ parentId }) => parentId === null)
    .flatMap((comment) => {
      const answer = shown.find(({ parentId }) => parentId === comment.id);
      return creatorNoteOf(comment, answer) ?? [];
    });
}

/** Enough for each line to show its best notes, and to know whether it has more. */
async function topNotes(visit: Visit): Promise<StoredComment[]> {
  const topOf = (list: CommentList, size: number): Promise<Page<StoredComment>> =>
    storedPage(visit, { list, order: 'top', cursor: null }, size);
  const { items, next } = await topOf('notes', NOTES_AT_ONCE);
  if (next === null) return items;
  // One much-discussed line must not crowd out the others.
  const byLine = (await loadLines(visit.post)).map(async ({ id }) => {
    const known = items.filter(({ line }) => line?.id === id);
    if (known.length > NOTES_BESIDE_A_LINE) return known;
    return (await topOf(`notes:${id}`, NOTES_BESIDE_A_LINE + 1)).items;
  });
  return (await Promise.all(byLine)).flat();
}

export async function handleListLineNotes(
  { postId }: InputOf<typeof listLineNotes>,
  caller: Caller,
): Promise<CreatorNote[]> {
  const visit = await visitPost(postId, caller);
  return notesOf(await topNotes(visit), visit);
}

export async function handleFindAnswers(
  { postId, text }: InputOf<typeof findAnswers>,
  caller: Caller,
): Promise<CreatorNote[]> {
  const visit = await visitPost(postId, caller);
  const closest = similarQuestions(await loadDigests(postId), text).slice(0, QUESTIONS_TRIED);
  const ids = closest.map(({ id }) => id);
  const notes = await notesOf(await commentsAsOf(visit.readTime, ids), visit);
  return notes.filter(({ question }) => question !== null).slice(0, ANSWERS_OFFERED);
}
