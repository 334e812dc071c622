import { mentionCandidates, type suggestMentions } from '@cooking/core/comment';
import type { Person } from '@cooking/core/profile';
import { currentCatalogue } from '../catalogue/replica';
import { loadLikelyStandings } from '../relation/circle';
import { loadListedPeople } from '../relation/people';
import type { Caller, InputOf } from '../shared/serve';

const MOST_SUGGESTIONS = 6;

export async function handleSuggestMentions(
  { text }: InputOf<typeof suggestMentions>,
  { userId }: Caller,
): Promise<Person[]> {
  const [catalogue, standingTo] = await Promise.all([
    currentCatalogue(),
    loadLikelyStandings(userId),
  ]);
  const ids = mentionCandidates([...catalogue.all('person')], text, standingTo)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ id }) => id);
  return (await loadListedPeople(userId, ids)).filter((person) => person !== null);
}
