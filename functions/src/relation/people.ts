import { personSchema, type Person } from '@cooking/core/profile';
import type { ListedPerson } from '@cooking/core/relation';
import { loadMany } from '../shared/documents';
import { loadStandings } from './standings';

export function loadPeople(userIds: Iterable<string>): Promise<Map<string, Person>> {
  return loadMany('profiles', personSchema, userIds);
}

/** A row for each id, in order, or null for someone who is gone or across a block. */
export async function loadListedPeople(
  viewerId: string,
  userIds: readonly string[],
): Promise<(ListedPerson | null)[]> {
  const [people, standingTo] = await Promise.all([
    loadPeople(userIds),
    loadStandings(viewerId, userIds),
  ]);
  return userIds.map((id) => {
    const person = people.get(id);
    const { blocked, follows } = standingTo(id);
    return person && !blocked ? { ...person, followed: follows } : null;
  });
}
