import { dataFileWriter, getMyData, type DataRecord } from '@cooking/core/account';
import type { Page } from '@cooking/core/contract';
import { files } from '@/modules/files';
import { call } from '@/modules/firebase';
import { config } from '@/shared/config';

const FILE_NAME = 'my-data.json';

export async function downloadMyData(): Promise<void> {
  const file = files.createTemporary(FILE_NAME, 'application/json');
  const encoder = new TextEncoder();
  const writer = dataFileWriter((text) => file.append(encoder.encode(text)), config.mediaUrl);
  let cursor: string | null = null;
  do {
    const page: Page<DataRecord> = await call(getMyData, { cursor });
    page.items.forEach(writer.add);
    cursor = page.next;
  } while (cursor !== null);
  writer.end();
  await files.handOver(file.finish(), FILE_NAME);
}
