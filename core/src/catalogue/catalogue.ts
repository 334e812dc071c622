import type { CatalogueEntry, EntryKind } from './entry';

/** What a post or person was when its documents were read. A null entry says that it was gone. */
export type Revision = {
  kind: EntryKind;
  id: string;
  /** When the documents were read. The latest wins, so revisions may arrive in any order. */
  readAt: number;
  entry: CatalogueEntry | null;
};

export type EntryOf<Kind extends EntryKind> = Extract<CatalogueEntry, { kind: Kind }>;

/** Told of an entry that was added (no `before`), replaced, or removed (no `after`). */
export type CatalogueListener = (
  before: CatalogueEntry | null,
  after: CatalogueEntry | null,
) => void;

export class Catalogue {
  private readonly latest: Record<EntryKind, Map<string, Revision>> = {
    post: new Map(),
    person: new Map(),
  };
  private readonly listeners: CatalogueListener[] = [];

  apply(revisions: Iterable<Revision>): void {
    for (const revision of revisions) {
      const known = this.latest[revision.kind].get(revision.id);
      if (known && known.readAt >= revision.readAt) continue;
      this.latest[revision.kind].set(revision.id, revision);
      const before = known?.entry ?? null;
      if (!before && !revision.entry) continue;
      for (const listener of this.listeners) listener(before, revision.entry);
    }
  }

  get<Kind extends EntryKind>(kind: Kind, id: string): EntryOf<Kind> | null {
    return (this.latest[kind].get(id)?.entry ?? null) as EntryOf<Kind> | null;
  }

  /** False for something that it has not heard of yet. */
  isRemoved(kind: EntryKind, id: string): boolean {
    return this.latest[kind].get(id)?.entry === null;
  }

  *all<Kind extends EntryKind>(kind: Kind): Iterable<EntryOf<Kind>> {
    for (const { entry } of this.latest[kind].values()) {
      if (entry) yield entry as EntryOf<Kind>;
    }
  }

  /** The latest revision of everything, removals included. */
  *revisions(): Iterable<Revision> {
    for (const ofKind of Object.values(this.latest)) yield* ofKind.values();
  }

  /** Tells the listener of each change from now on. */
  subscribe(listener: CatalogueListener): void {
    this.listeners.push(listener);
  }
}
