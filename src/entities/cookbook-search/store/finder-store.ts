import type { Cookbook, Item } from '@cooking/core/cookbook';
import { itemDocument, madeFrom, type ItemDocument } from '@cooking/core/cookbook-search';
import { loadDictionary, searchAll, SearchIndex } from '@cooking/core/search';
import chunk from 'lodash/chunk';
import { create } from 'zustand';
import { oneAtATime, readContent, useCookbookStore } from '@/entities/cookbook';
import { useSession } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { deviceTable } from '@/modules/device-store';
import { usePreferences } from '@/shared/store/preferences-store';

const SLICE_MS = 25;
const ITEMS_A_ROUND = 100;
/** The engine builds its tables of foods and spellings on first use, which no keystroke should be. */
const REHEARSALS = ['s', 'rice salad', 'pasta without egg', 'brocolli'];

export type FinderState = {
  /** It is changed in place, and the state around it is replaced to say so. */
  index: SearchIndex<ItemDocument>;
  /** False while many items are still to be indexed. */
  ready: boolean;
};

export const useFinder = create<FinderState>(() => ({ index: new SearchIndex(), ready: false }));

/** Calls `work` for each value, and lets the screen draw between slices. */
async function inSlices<Value>(
  values: Iterable<Value>,
  work: (value: Value) => void,
): Promise<void> {
  let started = Date.now();
  for (const value of values) {
    work(value);
    if (Date.now() - started < SLICE_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    started = Date.now();
  }
}

function openFinder(uid: string, closed: AbortSignal): () => Promise<void> {
  const table = deviceTable<ItemDocument>(uid, 'cookbook-search.v1');
  const { index } = useFinder.getState();
  let indexed: Cookbook | null = null;

  async function analyse(items: Item[], { collections }: Cookbook): Promise<void> {
    const contents = await Promise.all(items.map((item) => readContent(uid, item)));
    const documents: ItemDocument[] = [];
    await inSlices(items.entries(), ([at, item]) => {
      const document = itemDocument(item, contents[at], collections);
      index.put(document);
      documents.push(document);
    });
    if (!closed.aborted)
      await table.write(documents.map((document) => [document.id, document])).catch(reportFault);
  }

  async function catchUp(): Promise<void> {
    const cookbook = useCookbookStore.getState();
    const { items, collections, loaded } = cookbook;
    const same = indexed?.collections === collections ? indexed.items : null;
    if (!loaded || closed.aborted || same === items) return;

    // Analysis is the slow part, so documents are stored, and the first round starts from those.
    const known = indexed ? index.slots.flatMap((one) => one ?? []) : await table.readAll();
    const documents = new Map(known.map((document) => [document.id, document]));
    const gone = known.filter(({ id }) => !items.get(id)?.saved);
    for (const { kind, id } of gone) index.remove(kind, id);
    await table.write(gone.map(({ id }) => [id, null])).catch(reportFault);

    const stale: Item[] = [];
    await inSlices(items.values(), (item) => {
      if (!item.saved || same?.get(item.id) === item) return;
      const document = documents.get(item.id);
      if (document?.madeFrom === madeFrom(item, collections)) index.put(document);
      else stale.push(item);
    });
    for (const [round, some] of chunk(stale, ITEMS_A_ROUND).entries()) {
      if (closed.aborted) return;
      if (round > 0) useFinder.setState({ ready: false });
      await analyse(some, cookbook);
    }
    if (!indexed) {
      await loadDictionary().catch(reportFault);
      const { language } = usePreferences.getState();
      await inSlices(REHEARSALS, (text) => searchAll(index, { text, language }, () => true, 1));
    }
    indexed = cookbook;
    if (!closed.aborted) useFinder.setState({ ready: true });
  }

  return oneAtATime(() => catchUp().catch(reportFault));
}

let update: (() => Promise<void>) | null = null;

/** Brings the index into step with the cookbook. It is dropped when the account is left. */
export function updateFinder(uid: string): void {
  if (!update) {
    const closer = new AbortController();
    const stopWaiting = useSession.subscribe(() => {
      stopWaiting();
      closer.abort();
      update = null;
      useFinder.setState({ index: new SearchIndex(), ready: false });
    });
    update = openFinder(uid, closer.signal);
  }
  void update();
}
