import type { Catalogue } from '@cooking/core/catalogue';
import { readChanges } from './change-log';
import { tryRebuild } from './rebuild';
import { readHead, readSnapshot } from './snapshot';

/** `since` and `through` are the times that its last reading of the log spanned. */
type Copy = { catalogue: Catalogue; buildId: string; since: number; through: number };

async function loadCopy(): Promise<Copy> {
  for (;;) {
    const head = await readHead();
    const catalogue = head && (await readSnapshot(head));
    if (catalogue)
      return { catalogue, buildId: head.buildId, since: head.through, through: head.through };
    const wasReplaced = (await readHead())?.snapshotId !== head?.snapshotId;
    if (!wasReplaced) await tryRebuild(head);
  }
}

/** False if the log no longer reaches back to the copy, or the catalogue was rebuilt. */
async function catchUp(copy: Copy): Promise<boolean> {
  const [{ revisions, through }, head] = await Promise.all([readChanges(copy.through), readHead()]);
  // The head moves before the log is pruned. Read beside the log it may miss a gap, so the next
  // catch-up checks this one's span too.
  if (head?.buildId !== copy.buildId || head.prunedThrough > copy.since) return false;
  copy.catalogue.apply(revisions);
  copy.since = copy.through;
  copy.through = through;
  return true;
}

/** One server's copy of the catalogue. */
export class Replica {
  private copy: Copy | null = null;
  private running: Promise<unknown> = Promise.resolve();
  private waiting: Promise<Catalogue> | null = null;

  /** Requests share an update only if it has yet to start, so that each sees all earlier changes. */
  current(): Promise<Catalogue> {
    if (!this.waiting) {
      const start = (): Promise<Catalogue> => {
        this.waiting = null;
        return this.update();
      };
      this.waiting = this.running.then(start, start);
      this.running = this.waiting;
    }
    return this.waiting;
  }

  private async update(): Promise<Catalogue> {
    for (;;) {
      this.copy ??= await loadCopy();
      if (await catchUp(this.copy)) return this.copy.catalogue;
      this.copy = null;
    }
  }
}

const replica = new Replica();

/**
 * The catalogue with every change logged so far. It is the same object until it has to be loaded
 * again, so an index subscribes once to each object that it is given.
 */
export function currentCatalogue(): Promise<Catalogue> {
  return replica.current();
}
