import { pairId } from '@cooking/core/contract';
import type { Standing } from '@cooking/core/visibility';
import { FieldPath, type DocumentReference, type QuerySnapshot } from 'firebase-admin/firestore';
import { inGroupsOf, type Reader, MAX_IN_VALUES } from '../shared/documents';
import { db } from '../shared/firebase';
import { lockouts } from '../shared/lockouts';

const TIE_COLLECTIONS = ['follows', 'blocks'];

/** How the viewer stands to one of the people who were looked up. */
export type StandingTo = (userId: string) => Standing;

function bothWays(first: string, second: string): string[] {
  return [pairId(first, second), pairId(second, first)];
}

function standingFrom(tiePaths: ReadonlySet<string>, viewerId: string, userId: string): Standing {
  const [outward, inward] = bothWays(viewerId, userId);
  return {
    self: viewerId === userId,
    follows: tiePaths.has(`follows/${outward}`),
    followedBy: tiePaths.has(`follows/${inward}`),
    // Someone who is suspended or being deleted is hidden as if across a block.
    blocked: [`blocks/${outward}`, `blocks/${inward}`, `${lockouts.id}/${userId}`].some((path) =>
      tiePaths.has(path),
    ),
  };
}

/** It asks by query, which is charged for the documents that exist. A get is charged for all. */
async function lookUp(
  collections: readonly string[],
  viewerId: string,
  userIds: Iterable<string>,
): Promise<StandingTo> {
  const asked = new Set(userIds);
  const otherIds = [...asked].filter((id) => id !== viewerId);
  const pairIds = otherIds.flatMap((id) => bothWays(viewerId, id));
  const find = (name: string): Promise<QuerySnapshot>[] =>
    inGroupsOf(MAX_IN_VALUES, name === lockouts.id ? otherIds : pairIds).map((group) =>
      db.collection(name).where(FieldPath.documentId(), 'in', group).get(),
    );
  const answers = await Promise.all(collections.flatMap(find));
  const tiePaths = new Set(answers.flatMap(({ docs }) => docs.map(({ ref }) => ref.path)));
  return (userId) => {
    // Someone who was not looked up must not pass for a stranger: they may be blocked.
    if (!asked.has(userId)) throw new Error(`The standing to ${userId} was not loaded.`);
    return standingFrom(tiePaths, viewerId, userId);
  };
}

/** Reads the follows and blocks between a viewer and some people. */
export function loadStandings(viewerId: string, userIds: Iterable<string>): Promise<StandingTo> {
  return lookUp([...TIE_COLLECTIONS, lockouts.id], viewerId, userIds);
}

/** The half of a standing that decides who sees what is public. */
export async function loadBlocks(
  viewerId: string,
  userIds: Iterable<string>,
): Promise<(userId: string) => boolean> {
  const standingTo = await lookUp(['blocks', lockouts.id], viewerId, userIds);
  return (userId) => standingTo(userId).blocked;
}

export async function loadFollows(
  viewerId: string,
  userIds: Iterable<string>,
): Promise<(userId: string) => Pick<Standing, 'follows' | 'followedBy'>> {
  const standingTo = await lookUp(['follows'], viewerId, userIds);
  return (userId) => {
    const { follows, followedBy } = standingTo(userId);
    return { follows, followedBy };
  };
}

function tiesBetween(viewerId: string, userId: string): DocumentReference[] {
  return TIE_COLLECTIONS.flatMap((name) =>
    bothWays(viewerId, userId).map((id) => db.collection(name).doc(id)),
  );
}

async function existingPaths(reader: Reader, wanted: DocumentReference[]): Promise<Set<string>> {
  const found = await reader.getAll(...wanted);
  return new Set(found.filter(({ exists }) => exists).map(({ ref }) => ref.path));
}

/** The standing to one person. Read in a transaction, it holds until that commits. */
export async function loadStanding(
  viewerId: string,
  userId: string,
  reader: Reader = db,
): Promise<Standing> {
  const wanted = [...tiesBetween(viewerId, userId), lockouts.doc(userId)];
  return standingFrom(await existingPaths(reader, wanted), viewerId, userId);
}

/** By follows and blocks alone, for what must still be right after a suspension is lifted. */
export async function loadTies(
  viewerId: string,
  userId: string,
  reader: Reader,
): Promise<Standing> {
  return standingFrom(await existingPaths(reader, tiesBetween(viewerId, userId)), viewerId, userId);
}
