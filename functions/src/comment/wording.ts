import { closureFor, COMMENT_LIMITS, handlesIn, paceWith } from '@cooking/core/comment';
import type { CommentRefusalCode, Mention } from '@cooking/core/comment';
import { hasFilteredWord } from '@cooking/core/comment-words';
import { Refusal } from '@cooking/core/contract';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { handleClaim } from '../account/accounts';
import { loadStandings } from '../relation/standings';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller } from '../shared/serve';
import { loadCommentSettings } from './settings';
import type { Visit } from './visit';

async function bindMentions(text: string, authorId: string, bound: Mention[]): Promise<Mention[]> {
  const handles = handlesIn(text);
  if (handles.length === 0) return [];
  if (handles.length > COMMENT_LIMITS.mentions) {
    throw new Refusal<CommentRefusalCode>('too-many-mentions', { limit: COMMENT_LIMITS.mentions });
  }
  const claims = await db.getAll(...handles.map(handleClaim));
  const mentions = handles.flatMap((handle, index) => {
    const id: string | undefined =
      bound.find((mention) => mention.handle === handle)?.id ?? claims[index]?.get('userId');
    return id ? { id, handle } : [];
  });
  const ids = mentions.map(({ id }) => id);
  const standingTo = await loadStandings(authorId, ids);
  return mentions.filter(({ id }) => !standingTo(id).blocked);
}

export type Wording = { mentions: Mention[]; held: boolean };

/** Checks new or edited words against the creator's settings. An edit keeps what was `bound`. */
export async function admitWords(
  text: string,
  { post, standing, viewerId }: Visit,
  bound: Mention[] = [],
): Promise<Wording> {
  const [{ audience, filteredWords }, mentions] = await Promise.all([
    loadCommentSettings(post.authorId),
    bindMentions(text, viewerId, bound),
  ]);
  if (closureFor(standing, post.commentsOn, audience)) {
    throw new Refusal<CommentRefusalCode>('comments-closed');
  }
  return { mentions, held: !standing.self && hasFilteredWord(text, filteredWords) };
}

export function paceOf(userId: string): DocumentReference {
  return db.doc(`commentPace/${userId}`);
}

/** It reads and then writes, so it comes after a transaction's other reads. */
export async function keepPace(transaction: Transaction, { userId, now }: Caller): Promise<void> {
  const pace = await transaction.get(paceOf(userId));
  const times = paceWith(pace.get('times') ?? [], now);
  if (!times) throw new Refusal('too-fast');
  transaction.set(pace.ref, versioned({ times }));
}
