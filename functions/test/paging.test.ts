import { Timestamp } from 'firebase-admin/firestore';
import { expect, it } from 'vitest';
import { newestPage } from '../src/shared/paging';
import { allPages, db, uniqueId } from './kit';

it('pages through rows of one instant, and past whole pages of hidden ones', async () => {
  const rows = db.collection(`trials/${uniqueId()}/rows`);
  const createdAt = new Timestamp(1_800_000_000, 123_456_000);
  await Promise.all([...'abcdefghij'].map((id) => rows.doc(id).set({ createdAt })));
  const show = async (docs) => docs.map(({ id }) => ('defgh'.includes(id) ? null : id));

  const shown = await allPages(async (cursor) => {
    const page = await newestPage(rows, { cursor, size: 2 }, show);
    expect(page.items).not.toEqual([]);
    return page;
  });
  expect(shown.join('')).toBe('jicba');
});
