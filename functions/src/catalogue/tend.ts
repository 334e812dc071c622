import { countChanges, readChanges } from './change-log';
import { tryRebuild } from './rebuild';
import { refreshRecounted } from './refresh';
import { readHead, readSnapshot, replaceSnapshot, type Head } from './snapshot';

const COMPACT_AT_CHANGES = 200;

/**
 * A post's removal is kept for as long as an older revision could still be on its way to the log.
 * A person's is kept until their account has been erased, since it also hides their posts.
 */
const REMOVAL_KEPT_MS = 60 * 60 * 1000;

/** Folds the log into a new snapshot while writes go on. False if another compaction came first. */
export async function compactCatalogue(head: Head, erasedId?: string): Promise<boolean> {
  const catalogue = await readSnapshot(head);
  if (!catalogue) return false;
  const { revisions: changed, through } = await readChanges(head.through);
  catalogue.apply(changed);
  const revisions = [...catalogue.revisions()].filter(
    ({ kind, id, entry, readAt }) =>
      entry !== null || (kind === 'person' ? id !== erasedId : readAt > through - REMOVAL_KEPT_MS),
  );
  return replaceSnapshot(head, { revisions, through, buildId: head.buildId });
}

/** The catalogue's scheduled work, due once a minute. */
export async function tendCatalogue(): Promise<void> {
  await refreshRecounted();
  const head = await readHead();
  if (!head) await tryRebuild(null);
  else if ((await countChanges(head.through)) >= COMPACT_AT_CHANGES) await compactCatalogue(head);
}
