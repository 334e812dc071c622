import { SEARCH_DOCUMENT_VERSION } from '@cooking/core/search';
import { FieldValue } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { beforeEach, expect, it, vi } from 'vitest';
import { appendChanges, OVERLAP_MS } from '../src/catalogue/change-log';
import { catalogueRoot, pack, unpack } from '../src/catalogue/packing';
import { rebuildCatalogue } from '../src/catalogue/rebuild';
import { noteWrite, refreshEntries } from '../src/catalogue/refresh';
import { Replica } from '../src/catalogue/replica';
import { OVERLAP_OF_FORMATS_MS, retireOlderCatalogues } from '../src/catalogue/retire';
import { readHead } from '../src/catalogue/snapshot';
import { revisionsOf } from '../src/catalogue/sources';
import { compactCatalogue, tendCatalogue } from '../src/catalogue/tend';
import { postDocument } from '../src/post/new-post';
import { db, makePost, makeRecipe, makeUser, newPost, uniqueId } from './kit';

// A project of its own has no triggers, and a catalogue that these tests are free to damage.
vi.hoisted(() => vi.stubEnv('GCLOUD_PROJECT', `demo-catalogue-${process.pid}`));

let author, running;

beforeEach(async () => {
  author = await makeUser();
  running = new Replica();
  await running.current();
});

const postIn = async (replica, id) => (await replica.current()).get('post', id);
const compact = async () => compactCatalogue(await readHead());
const documentsOf = async (name) => (await catalogueRoot.collection(name).get()).docs;

async function changesNaming(ids) {
  const changes = await documentsOf('changes');
  return changes.filter((change) => unpack(change).some(({ id }) => ids.includes(id))).length;
}

it('is not set back by an old revision that is logged late', async () => {
  const { id } = await makePost(author);
  const old = await revisionsOf('post', [await db.doc(`posts/${id}`).get()]);
  await db.doc(`posts/${id}`).delete();
  await refreshEntries('post', [id]);
  await compact();
  await appendChanges(old);
  expect(await postIn(new Replica(), id)).toBeNull();
});

it('logs any number of moved counters as one change', async () => {
  const ids = (await Promise.all([1, 2, 3, 4, 5].map(() => makePost(author)))).map(({ id }) => id);
  for (const id of [...ids, ...ids]) {
    const post = db.doc(`posts/${id}`);
    const before = await post.get();
    await post.update({ likeCount: FieldValue.increment(1) });
    await noteWrite('post', { id, before, after: await post.get() });
  }
  expect(await changesNaming(ids)).toBe(5);
  await tendCatalogue();
  expect(await changesNaming(ids)).toBe(6);
  for (const id of ids) expect((await postIn(running, id)).likeCount).toBe(2);
});

it('loses nothing when compactions and a rebuild race with writes', async () => {
  const ids = [];
  async function write() {
    for (let count = 0; count < 15; count++) {
      const { id } = await makePost(author);
      expect(await postIn(running, id)).not.toBeNull();
      ids.push(id);
    }
  }
  const compactThrice = () => compact().then(compact).then(compact);
  await Promise.all([write(), write(), compactThrice(), compactThrice(), rebuildCatalogue()]);

  const cold = await new Replica().current();
  expect(ids.filter((id) => !cold.get('post', id))).toEqual([]);
  expect(await documentsOf('chunks')).toHaveLength((await readHead()).chunkCount);
});

it('keeps a running copy through one compaction, and reloads one that the log has left behind', async () => {
  const loaded = await running.current();
  await compact();
  expect(await running.current()).toBe(loaded);

  const { id } = await makePost(author);
  await setTimeout(OVERLAP_MS + 100);
  await compact().then(compact);
  expect(await changesNaming([id])).toBe(0);
  expect(await postIn(running, id)).not.toBeNull();
});

it('finds unlogged posts by a rebuild, which a damaged document does not stop', async () => {
  const [sound, damaged] = [uniqueId(), uniqueId()].map((id) => db.doc(`posts/${id}`));
  await sound.set(postDocument(newPost(author)));
  await damaged.set({ ...postDocument(newPost(author)), caption: 7 });
  expect(await postIn(running, sound.id)).toBeNull();
  await rebuildCatalogue();
  await damaged.delete();
  expect(await postIn(running, sound.id)).not.toBeNull();
});

it('takes a time that the steps contradict off a stored post when it is rebuilt', async () => {
  const steps = [
    { id: 's', heading: false, text: 'Simmer 2 hours.', timerSec: null, videoSec: null },
  ];
  const { postId } = await makeRecipe(author, { totalMinutes: 10, steps, post: {} });
  const post = db.doc(`posts/${postId}`);
  await post.update({ 'recipe.totalMinutes': 10 });
  await rebuildCatalogue();
  expect((await post.get()).get('recipe')).toMatchObject({ totalMinutes: null });
});

it('rebuilds itself when a chunk is lost', async () => {
  const { id } = await makePost(author);
  await (await documentsOf('chunks'))[0].ref.delete();
  expect(await postIn(new Replica(), id)).not.toBeNull();
});

it('builds itself afresh beside a catalogue of an earlier format, and then deletes that', async () => {
  const [known, late] = [uniqueId(), uniqueId()];
  await db.recursiveDelete(catalogueRoot);
  await db.doc(`posts/${known}`).set(postDocument(newPost(author)));
  const older = db.doc('catalogues/1-2');
  await older.set({ v: 1, snapshotId: 'old', chunkCount: 0 });
  const upgraded = new Replica();
  expect((await postIn(upgraded, known)).document.v).toBe(SEARCH_DOCUMENT_VERSION);

  // A trigger of the earlier deployment is still running.
  await db.doc(`posts/${late}`).set(postDocument(newPost(author)));
  const [bytes] = pack([
    { kind: 'post', id: late, readAt: Date.now(), entry: { document: { v: 2 } } },
  ]);
  await older.collection('changes').add({ pack: bytes, at: FieldValue.serverTimestamp() });
  await retireOlderCatalogues(Date.now());
  expect([(await older.get()).exists, await postIn(upgraded, late)]).toEqual([true, null]);

  await retireOlderCatalogues(Date.now() + OVERLAP_OF_FORMATS_MS + 1000);
  expect([(await older.get()).exists, await older.listCollections()]).toEqual([false, []]);
  expect((await postIn(upgraded, late)).document.v).toBe(SEARCH_DOCUMENT_VERSION);
});

it('packs text that does not compress into pieces that fit a document', () => {
  const revisions = Array.from({ length: 50 }, (_, id) => ({
    id,
    entry: randomBytes(60_000).toString('base64'),
  }));
  const packs = pack(revisions);
  expect(Math.max(...packs.map(({ length }) => length))).toBeLessThan(1_000_000);
  expect(packs.flatMap((bytes) => unpack({ get: () => bytes }))).toEqual(revisions);
});
