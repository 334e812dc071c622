import { addComment, afterAction, afterEdit, type Comment } from '@cooking/core/comment';
import { useCallback, useMemo } from 'react';
import { useBlockedSince } from '@/entities/relation';
import { outdates, useEntries, type Entry } from '@/modules/outbox';
import { CHANGE_WISH, NEW_WISH, type ChangeWish, type ShownComment } from '../api/comment-api';

// An entry gives the same object each time, so that a new comment redraws no other row.
const shownByEntry = new WeakMap<Entry, ShownComment[]>();

function commentsOf(entry: Entry<Comment>): ShownComment[] {
  const known = shownByEntry.get(entry);
  if (known) return known;
  const { value, outcome } = entry;
  const pending = outcome.state !== 'sent';
  const comment = pending ? value : addComment.output.safeParse(outcome.answer).data;
  // Dated 0, it gives way to any other word from the server.
  const shown = comment ? [{ ...comment, pending, fetchedAt: 0 }] : [];
  shownByEntry.set(entry, shown);
  return shown;
}

/** What I wrote, on one post or on any, that a list asked for at `fetchedAt` cannot hold. */
export function useWrittenSince(fetchedAt: number, postId?: string): ShownComment[] {
  const prefix = postId ? `${NEW_WISH}${postId}/` : NEW_WISH;
  const entries = useEntries<Comment>(
    (entry) => entry.key.startsWith(prefix) && outdates(entry, fetchedAt),
  );
  return useMemo(() => entries.flatMap(commentsOf), [entries]);
}

export type WithOwnChanges = <Shown extends ShownComment>(comment: Shown) => Shown | null;

/** One bulk action can name thousands of comments, so each must find its own without a search. */
function byCommentId(changes: Entry<ChangeWish>[]): Map<string, Entry<ChangeWish>[]> {
  const found = new Map<string, Entry<ChangeWish>[]>();
  for (const entry of changes) {
    for (const id of entry.value.ids) found.set(id, [...(found.get(id) ?? []), entry]);
  }
  return found;
}

/** Applies my edits and actions that came after a comment was fetched. Null if I blocked its author. */
export function useOwnChanges(): WithOwnChanges {
  const entries = useEntries<ChangeWish>(({ key }) => key.startsWith(CHANGE_WISH));
  const changes = useMemo(() => byCommentId(entries), [entries]);
  const blockedSince = useBlockedSince();
  return useCallback(
    (comment) => {
      const { id, author, fetchedAt } = comment;
      if (author && blockedSince(author.id, fetchedAt)) return null;
      return (changes.get(id) ?? [])
        .filter((entry) => outdates(entry, fetchedAt))
        .reduce(
          (changed, { value, queuedAt }) =>
            'text' in value
              ? afterEdit(changed, value.text, queuedAt)
              : afterAction(changed, value.action, queuedAt),
          comment,
        );
    },
    [changes, blockedSince],
  );
}
