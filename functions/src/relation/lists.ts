import { Refusal, type Page } from '@cooking/core/contract';
import type { Person } from '@cooking/core/profile';
import type { listBlocked, ListedPerson, listFollows } from '@cooking/core/relation';
import { db } from '../shared/firebase';
import { newestPage } from '../shared/paging';
import type { Caller, InputOf } from '../shared/serve';
import { loadListedPeople, loadPeople } from './people';

const PAGE_SIZE = 30;

const FIELDS_OF_SIDE = {
  followers: { owner: 'followeeId', listed: 'followerId' },
  following: { owner: 'followerId', listed: 'followeeId' },
};

export async function handleListFollows(
  { userId, side, cursor }: InputOf<typeof listFollows>,
  caller: Caller,
): Promise<Page<ListedPerson>> {
  const [owner] = await loadListedPeople(caller.userId, [userId]);
  if (!owner) throw new Refusal('unavailable');
  const fields = FIELDS_OF_SIDE[side];
  const follows = db.collection('follows').where(fields.owner, '==', userId);
  return newestPage(follows, { cursor, size: PAGE_SIZE }, (rows) => {
    const ids = rows.map((row): string => row.get(fields.listed));
    return loadListedPeople(caller.userId, ids);
  });
}

export function handleListBlocked(
  { cursor }: InputOf<typeof listBlocked>,
  caller: Caller,
): Promise<Page<Person>> {
  const blocks = db.collection('blocks').where('blockerId', '==', caller.userId);
  return newestPage(blocks, { cursor, size: PAGE_SIZE }, async (rows) => {
    const ids = rows.map((row): string => row.get('blockedId'));
    const people = await loadPeople(ids);
    return ids.map((id) => people.get(id) ?? null);
  });
}
