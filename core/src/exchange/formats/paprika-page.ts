import type { Draft } from '../draft';
import { type HtmlElement, visibleText } from './html';
import { asPositive } from './json';

/** In a page of Paprika's HTML export, the categories, rating and notes are the cook's own. Null for any other page. */
export function asPaprikaPage(draft: Draft, elements: HtmlElement[]): Draft | null {
  const part = (property: string, name: string): HtmlElement | undefined =>
    elements.find(
      ({ attributes }) => attributes.itemprop === property && attributes.class === name,
    );
  const rating = part('aggregateRating', 'rating')?.attributes.value;
  if (rating === undefined) return null;
  const notes = part('comment', 'notes text');
  return {
    ...draft,
    categories: draft.categories.flatMap((names) => names.split(',')),
    rating: asPositive(rating),
    note: notes ? visibleText(notes) : '',
  };
}
