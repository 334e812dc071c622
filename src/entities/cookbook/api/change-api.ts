import { DOCUMENT_VERSION } from '@cooking/core/contract';
import { editEntries, entriesPath, SAVES_A_CALL, settleSaves } from '@cooking/core/cookbook';
import type { Change, CollectionEdit, EntryEdit } from '@cooking/core/cookbook';
import { randomUUID } from 'expo-crypto';
import chunk from 'lodash/chunk';
import { callStep, wish, type Step } from '@/modules/outbox';
import { translate } from '@/shared/i18n';

/** Followed by a random id, since no change replaces another. The value is a list of changes. */
export const COOKBOOK_WISH = 'cookbook/';

const VERSIONED = { v: DOCUMENT_VERSION };

function hasMembers(lists: EntryEdit['add']): lists is Record<string, unknown[]> {
  return Object.values(lists ?? {}).some((members) => members.length > 0);
}

function entrySteps(path: string, { set, add, drop }: EntryEdit): Step[] {
  const stamp = set?.savedAt === undefined ? ['updatedAt'] : ['updatedAt', 'createdAt'];
  const write = { type: 'merge', path, data: { ...VERSIONED, ...set }, stamp } as const;
  // One write cannot both add to a list and drop from it. Adding first never leaves a note missing.
  const steps: Step[] = [];
  if (hasMembers(add)) steps.push({ ...write, add });
  if (hasMembers(drop)) steps.push({ ...write, drop });
  return steps.length === 0 && set ? [write] : steps;
}

function collectionStep({ id, ...fields }: CollectionEdit): Step {
  const data = { ...VERSIONED, ...fields };
  return { type: 'merge', path: `collections/${id}`, data, stamp: ['updatedAt'] };
}

function stepsOf(uid: string, change: Change): Step[] {
  if ('edits' in change) return change.edits.map(collectionStep);
  const { ids, set = {}, add, drop, seen } = change;
  if (ids.length > 1) {
    const filed = { into: add?.collectionIds ?? [], outOf: drop?.collectionIds ?? [] };
    return chunk(ids, SAVES_A_CALL).map((some) =>
      callStep(editEntries, { ...filed, ids: some, saved: set.saved ?? null }),
    );
  }
  const settles = 'saved' in set || 'seenVersion' in set;
  return ids.flatMap((id) => [
    ...entrySteps(`${entriesPath(uid)}/${id}`, change),
    ...(settles ? [callStep(settleSaves, { ids, seen: seen ?? null })] : []),
  ]);
}

/** Shows at once, and resolves when the changes are safely on the device. */
export async function wishChanges(uid: string, changes: Change[]): Promise<void> {
  const steps = changes.flatMap((change) => stepsOf(uid, change));
  if (steps.length === 0) return;
  const [text] = changes.flatMap((change) => ('ids' in change && change.add?.notes) || []);
  await wish({
    key: COOKBOOK_WISH + randomUUID(),
    lane: COOKBOOK_WISH,
    // A sent wish is kept for a while, and has no more need of the recipe.
    value: changes.map((change) => ({ ...change, seen: undefined })),
    what: translate('cookbook.aChange'),
    text,
    steps,
  });
}
