import { Buffer } from 'node:buffer';

import { createZip, writeExternalFile } from '../../../test/support/lambook';
import { createMemoryDevice } from '../../../test/support/memoryDevice';
import { CancellationError } from '../../utils/errors';
import { MEGABYTE } from '../bytes';
import { openZip } from './readZip';

const CONTENT = new Uint8Array(Buffer.alloc(3 * MEGABYTE, 'seven b'));

describe.each(['STORE', 'DEFLATE'])('a %s entry of 3 MB', (compression) => {
  let zip;
  let entry;
  beforeAll(async () => {
    const device = createMemoryDevice();
    const bytes = await createZip({ content: CONTENT }, { compression });
    zip = await openZip(device.fileSystem, await writeExternalFile({ device }, bytes));
    [entry] = await zip.listEntries();
  });

  test('is read whole', async () => {
    expect(Buffer.concat(await zip.readChunks(entry)).equals(CONTENT)).toBe(true);
  });

  test('can be cancelled from a timer', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    const reading = zip.readChunks(entry, { signal: controller.signal });

    await expect(reading).rejects.toThrow(CancellationError);
  });
});
