import { loadDictionary, SearchIndex } from '../search';
import type { Catalogue } from './catalogue';
import type { CatalogueDocument } from './entry';

const ENTRIES_BETWEEN_PAUSES = 500;

/** An index that follows the catalogue from now on. `pause` lets other work run while it is built. */
export async function indexCatalogue(
  catalogue: Catalogue,
  pause: () => Promise<void>,
): Promise<SearchIndex<CatalogueDocument>> {
  await loadDictionary();
  const index = new SearchIndex<CatalogueDocument>();
  catalogue.subscribe((before, after) => {
    if (before && before.document.kind !== after?.document.kind)
      index.remove(before.document.kind, before.id);
    if (after) index.put(after.document);
  });
  let count = 0;
  for (const { entry } of catalogue.revisions()) {
    if (entry) index.put(entry.document);
    if (++count % ENTRIES_BETWEEN_PAUSES === 0) await pause();
  }
  return index;
}
