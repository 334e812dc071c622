import { isAdult } from '@cooking/core/account';
import { cellsAround, MOST_NEARBY, type listNearby } from '@cooking/core/nearby';
import type { ListedPerson } from '@cooking/core/relation';
import { requireAccount } from '../account/accounts';
import { loadListedPeople } from '../relation/people';
import { inGroupsOf, loadSnapshots } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf, OutputOf } from '../shared/serve';
import { rankedAround } from './ranking';

const accounts = db.collection('accounts');

/** In a transaction, so that it cannot list again someone who has just opted out. */
function moveListing(userId: string, cell: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const account = await transaction.get(accounts.doc(userId));
    if (account.get('nearbyCell')) transaction.update(account.ref, { nearbyCell: cell });
  });
}

async function stillListed(ids: string[], cell: string, now: number): Promise<string[]> {
  const cells = cellsAround(cell);
  return (await loadSnapshots(accounts.id, ids))
    .filter((account) => cells.includes(account.get('nearbyCell')))
    .filter((account) => isAdult(account.get('birthDate'), now))
    .map(({ id }) => id);
}

export async function handleListNearby(
  { cell }: InputOf<typeof listNearby>,
  { userId, now }: Caller,
): Promise<OutputOf<typeof listNearby>> {
  const [{ nearbyCell }, ranked] = await Promise.all([
    requireAccount(userId),
    rankedAround(cell, now),
  ]);
  if (nearbyCell && nearbyCell !== cell) await moveListing(userId, cell);
  const otherIds = ranked.filter((id) => id !== userId);
  const people: ListedPerson[] = [];
  for (const ids of inGroupsOf(MOST_NEARBY, otherIds)) {
    const shown = await loadListedPeople(userId, await stillListed(ids, cell, now));
    people.push(...shown.filter((person) => person !== null));
    if (people.length >= MOST_NEARBY) break;
  }
  return { people: people.slice(0, MOST_NEARBY) };
}
