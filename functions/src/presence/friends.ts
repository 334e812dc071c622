import { answersTo } from '@cooking/core/comment';
import {
  areFriends,
  byName,
  OFFLINE_AFTER_MS,
  onlineFirst,
  presenceSchema,
  UNKNOWN_PRESENCE,
} from '@cooking/core/presence';
import type { Friend, listFriends } from '@cooking/core/presence';
import type { Person } from '@cooking/core/profile';
import { Timestamp } from 'firebase-admin/firestore';
import { currentCatalogue } from '../catalogue/replica';
import { loadPeople } from '../relation/people';
import { loadStandings } from '../relation/standings';
import { inGroupsOf, loadMany, MAX_IN_VALUES } from '../shared/documents';
import { db } from '../shared/firebase';
import { cursorParts } from '../shared/paging';
import type { Caller, InputOf, OutputOf } from '../shared/serve';

export const FRIENDS_A_PAGE = 20;

type Named = Omit<Person, 'avatarPath'>;
type Asked = InputOf<typeof listFriends>;
type Proposal = { ids: string[]; next: string | null };

/** Asks by query, which costs a read for each 30 who are absent, where a get costs 30. */
async function presentAmong(people: Named[], now: number): Promise<Named[]> {
  const beating = db
    .collection('presence')
    .where('lastSeenAt', '>', Timestamp.fromMillis(now - OFFLINE_AFTER_MS));
  const groups = inGroupsOf(
    MAX_IN_VALUES,
    people.map(({ id }) => id),
  );
  const answers = await Promise.all(groups.map((ids) => beating.where('userId', 'in', ids).get()));
  const beats = new Map(
    answers.flatMap(({ docs }) => docs.map((beat) => [beat.id, presenceSchema.parse(beat.data())])),
  );
  const judged = people.map((one) => ({ ...one, presence: beats.get(one.id) ?? UNKNOWN_PRESENCE }));
  return onlineFirst(
    judged.filter(({ presence }) => presence.state !== 'offline'),
    now,
  );
}

/** Sorts and filters by the catalogue's names, so that only one page of friends is read. */
async function proposePage(
  friendIds: string[],
  { text, namesOnly, cursor }: Asked,
  now: number,
): Promise<Proposal> {
  const [part = 'present', lastId = ''] =
    cursor === null ? [] : cursorParts(cursor, /^(present|all):([A-Za-z0-9-]{1,128})$/);
  const catalogue = await currentCatalogue();
  const named = (id: string): Named =>
    catalogue.get('person', id) ?? { id, handle: '', displayName: '' };
  const all = friendIds
    .map(named)
    .filter((one) => text === '' || answersTo(one, text))
    .sort(byName);
  const present = part === 'present' && !namesOnly ? await presentAmong(all, now) : [];
  const stillPresent = present.slice(present.findIndex(({ id }) => id === lastId) + 1);
  const rest = part === 'present' ? all : all.filter((one) => byName(one, named(lastId)) > 0);
  const queue = [...new Set([...stillPresent, ...rest].map(({ id }) => id))];
  const ids = queue.slice(0, FRIENDS_A_PAGE);
  const nextPart = stillPresent.length >= FRIENDS_A_PAGE ? 'present' : 'all';
  return { ids, next: queue.length > ids.length ? `${nextPart}:${ids.at(-1)}` : null };
}

async function loadFriends(
  userId: string,
  likelyIds: string[],
  { namesOnly }: Asked,
): Promise<Friend[]> {
  const [standingTo, people, presences] = await Promise.all([
    loadStandings(userId, likelyIds),
    loadPeople(likelyIds),
    loadMany('presence', presenceSchema, namesOnly ? [] : likelyIds),
  ]);
  return [...people.values()]
    .filter(({ id }) => areFriends(standingTo(id)))
    .map((person) => ({ ...person, presence: presences.get(person.id) ?? UNKNOWN_PRESENCE }));
}

/** The circle proposes them, and the follows and blocks decide. */
export async function handleListFriends(
  asked: Asked,
  { userId, now }: Caller,
): Promise<OutputOf<typeof listFriends>> {
  const friendIds: string[] = (await db.doc(`circles/${userId}`).get()).get('friendIds') ?? [];
  const isOnePage = friendIds.length <= FRIENDS_A_PAGE && asked.text === '';
  const { ids, next } = isOnePage
    ? { ids: friendIds, next: null }
    : await proposePage(friendIds, asked, now);
  return { items: onlineFirst(await loadFriends(userId, ids, asked), now), next, now };
}
