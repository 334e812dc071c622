import { NO_SEARCH, searchCatalogue } from '@cooking/core/search';
import { fold } from '@cooking/core/text';
import { ask } from './search-api';

/** The one creator whom the text means: by handle, by name, or as the only one who fits it. */
export async function findCreator(text: string): Promise<string | null> {
  const query = { ...NO_SEARCH.query, text, correctTypos: false };
  const { items } = await ask(searchCatalogue, { query, group: 'creators', cursor: null });
  const fitting = items.filter(({ reasons }) => reasons.some(({ kind }) => kind !== 'cooks'));
  const typed = fold(text.replace(/^@/, ''));
  const [only] =
    [
      fitting.filter(({ person }) => person.handle === typed),
      fitting.filter(({ person }) => fold(person.displayName) === typed),
      fitting,
    ].find(({ length }) => length === 1) ?? [];
  return only?.id ?? null;
}
