import { respelled } from './correction';
import type { SearchDocument } from './document';
import { anyMatch, match } from './match';
import type { Scope } from './pattern';
import type { SearchQuery } from './query';

/** `witnesses` show that the text has results. */
type Rewording<Document> = { text: string; witnesses: Document[] };

/** For an empty search, another text to offer: one with a real word respelled. */
export function reworded<Document extends SearchDocument>(
  scope: Scope<Document>,
  query: SearchQuery,
): Rewording<Document> | null {
  const { found, correction, witnesses } = respelled(match(scope, query));
  const result = correction && anyMatch(found);
  return result ? { text: correction.text, witnesses: [result, ...witnesses] } : null;
}
