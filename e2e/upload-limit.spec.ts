import { UPLOAD_BYTES_A_MONTH, uploadMonthOf } from '@cooking/core/media';
import sharp from 'sharp';
import { naming } from '../functions/src/account/rows';
import { uploadTotals } from '../functions/src/media/allowance';
import { chooseFiles, paprikaFile } from './exchange-kit';
import { button, checkScreen, expect, makeUser, shown, test } from './kit';

test('an import pauses at the upload limit, and later keeps its photo', async ({ visit }) => {
  const cook = await makeUser();
  const totals = uploadTotals.doc(cook.id);
  await totals.set({ bytesByMonth: { [uploadMonthOf(Date.now())]: UPLOAD_BYTES_A_MONTH } });
  const create = { width: 64, height: 48, channels: 3, background: 'tomato' } as const;
  const photo = await sharp({ create }).jpeg().toBuffer();
  const page = await visit(cook, '/import');
  await chooseFiles(page, paprikaFile([{ name: 'Soup', photo_data: photo.toString('base64') }]));
  await button(page, 'Import 1 recipe').click();
  await expect(shown(page, 'upload limit of 50 GB')).toBeVisible();
  await checkScreen(page, 'upload-limit');

  await totals.delete();
  await button(page, 'Resume').click();
  await expect(shown(page, 'Added: 1')).toBeVisible();
  const { docs } = await naming('recipes', 'authorId', cook.id).get();
  expect(docs.map((recipe) => recipe.get('photoPath'))).toEqual([expect.stringMatching(/\.jpg$/)]);
});
