import { Refusal, type Page } from '@cooking/core/contract';
import { collectionSchema, entriesPath, entrySchema, faceOf } from '@cooking/core/cookbook';
import type {
  Collection,
  CollectionView,
  Face,
  getCollection,
  listCollection,
  listShownCollections,
  ShownCollection,
} from '@cooking/core/cookbook';
import { personSchema } from '@cooking/core/profile';
import { believedMinutes } from '@cooking/core/recipe-time';
import { maySee, VISIBILITIES } from '@cooking/core/visibility';
import { FieldPath } from 'firebase-admin/firestore';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { loadStanding } from '../relation/standings';
import { loadOne, parsed } from '../shared/documents';
import { db } from '../shared/firebase';
import { cursorParts, newestPage } from '../shared/paging';
import type { Caller, InputOf } from '../shared/serve';
import { visibleContents } from './contents';

const PAGE_SIZE = 20;
const COLLECTIONS_A_PAGE = 12;
const COVER_CANDIDATES = 4;

async function requireVisibleCollection(id: string, { userId, now }: Caller): Promise<Collection> {
  const collection = await loadOne('collections', collectionSchema, id);
  if (!collection || collection.deleted) throw new Refusal('unavailable');
  if (maySee(await loadStanding(userId, collection.ownerId), collection, now)) return collection;
  throw new Refusal('unavailable');
}

function entriesIn({ id, ownerId }: Collection): Query {
  return db
    .collection(entriesPath(ownerId))
    .where('collectionIds', 'array-contains', id)
    .where('saved', '==', true);
}

async function facesOf(rows: QueryDocumentSnapshot[], viewer: Caller): Promise<(Face | null)[]> {
  const entries = rows.flatMap((row) => parsed(entrySchema, row) ?? []);
  const contents = await visibleContents(entries, viewer);
  return rows.map(({ id }) => {
    const content = contents.get(id);
    const face = content ? faceOf(content) : null;
    return face && content?.recipe ? { ...face, minutes: believedMinutes(content.recipe) } : face;
  });
}

/** Where to look for a cover, cheapest first. */
const COVER_SOURCES: ((collection: Collection) => Query | null)[] = [
  (one) => (one.coverId ? entriesIn(one).where(FieldPath.documentId(), '==', one.coverId) : null),
  (one) => entriesIn(one).orderBy('createdAt', 'desc').limit(1),
  (one) => entriesIn(one).orderBy('createdAt', 'desc').limit(COVER_CANDIDATES),
];

/** A cover too is only ever the picture of something that this viewer may see. */
async function coversFor(collections: Collection[], viewer: Caller): Promise<Map<string, string>> {
  const paths = new Map<string, string>();
  for (const sourceOf of COVER_SOURCES) {
    const lacking = collections.filter(({ id }) => !paths.has(id));
    const answers = await Promise.all(lacking.map((one) => sourceOf(one)?.get()));
    const candidates = lacking.flatMap(({ id }, at) =>
      (answers[at]?.docs ?? []).map((row) => ({ id, row })),
    );
    const faces = await facesOf(
      candidates.map(({ row }) => row),
      viewer,
    );
    for (const [at, { id }] of candidates.entries()) {
      const path = faces[at]?.picturePath;
      if (path && !paths.has(id)) paths.set(id, path);
    }
  }
  return paths;
}

function afterCursor(ordered: Query, cursor: string | null): Query {
  if (cursor === null) return ordered;
  const [position, id] = cursorParts(cursor, /^(-?\d{1,15}):([A-Za-z0-9-]{1,128})$/);
  return ordered.startAfter(Number(position), id);
}

export async function handleListShownCollections(
  { ownerId, cursor }: InputOf<typeof listShownCollections>,
  viewer: Caller,
): Promise<Page<ShownCollection>> {
  const standing = await loadStanding(viewer.userId, ownerId);
  if (standing.blocked) throw new Refusal('unavailable');
  const audiences = VISIBILITIES.filter((visibility) => maySee(standing, { visibility }, 0));
  const ordered = db
    .collection('collections')
    .where('ownerId', '==', ownerId)
    .where('deleted', '==', false)
    .where('visibility', 'in', audiences)
    .orderBy('position')
    .orderBy(FieldPath.documentId());
  const { docs } = await afterCursor(ordered, cursor)
    .limit(COLLECTIONS_A_PAGE + 1)
    .get();
  const page = docs
    .slice(0, COLLECTIONS_A_PAGE)
    .flatMap((row) => parsed(collectionSchema, row) ?? []);
  const covers = await coversFor(page, viewer);
  const last = docs.length > page.length ? page.at(-1) : undefined;
  return {
    items: page.map(({ id, name }) => ({ id, name, coverPath: covers.get(id) ?? null })),
    next: last ? `${last.position}:${last.id}` : null,
  };
}

export async function handleGetCollection(
  { id }: InputOf<typeof getCollection>,
  viewer: Caller,
): Promise<CollectionView> {
  const { name, ownerId } = await requireVisibleCollection(id, viewer);
  const owner = await loadOne('profiles', personSchema, ownerId);
  if (!owner) throw new Refusal('unavailable');
  return { id, name, owner };
}

export async function handleListCollection(
  { id, cursor }: InputOf<typeof listCollection>,
  viewer: Caller,
): Promise<Page<Face>> {
  const entries = entriesIn(await requireVisibleCollection(id, viewer));
  return newestPage(entries, { cursor, size: PAGE_SIZE }, (rows) => facesOf(rows, viewer));
}
