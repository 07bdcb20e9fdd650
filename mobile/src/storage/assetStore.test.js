import { createMemoryDevice, writeTestPhoto } from '../../test/support/memoryDevice';
import { decodeImage } from '../rendering';
import { yieldToEventLoop } from '../utils/scheduling';
import { createAssetStore } from './assetStore';
import { clearImageCache } from './storageUsage';

const PROJECT_ID = 'project';

let device;
let assets;

beforeEach(() => {
  device = createMemoryDevice();
  assets = createAssetStore(device);
});

const importTestPhoto = async (options) =>
  assets.importPhoto(PROJECT_ID, await writeTestPhoto(device, options));

test('importPhoto scales the long side down to 4000 px', async () => {
  const photo = await importTestPhoto({ width: 100, height: 5000 });

  expect(photo).toMatchObject({ width: 80, height: 4000 });
  expect(decodeImage(await assets.readOriginal(PROJECT_ID, photo.path)).height()).toBe(4000);
});

test('importPhoto does not scale a small photo up', async () => {
  expect(await importTestPhoto({ width: 40, height: 30 })).toMatchObject({ width: 40, height: 30 });
});

test.each([
  ['png', 'photo.jpg', /\.png$/],
  ['jpeg', 'photo.png', /\.jpg$/],
])('importPhoto keeps a %s named %s in its real format', async (format, fileName, pathPattern) => {
  const { path } = await importTestPhoto({ format, fileName });

  expect(path).toMatch(pathPattern);
});

test('importPhoto leaves only the asset and its proxy', async () => {
  await importTestPhoto();

  expect(device.disk.listFiles()).toEqual([
    expect.stringContaining('/assets/'),
    expect.stringContaining('/proxies/'),
  ]);
});

test('importPhoto rejects a file that is not an image, and leaves nothing', async () => {
  const uri = await writeTestPhoto(device);
  await device.fileSystem.writeFile(uri, 'not an image');

  await expect(assets.importPhoto(PROJECT_ID, uri)).rejects.toMatchObject({
    code: 'unreadable_photo',
  });
  expect(device.disk.listFiles()).toEqual([]);
});

test('importPhoto reports "Not enough space" on a full disk', async () => {
  const uri = await writeTestPhoto(device);
  device.disk.capacityBytes = device.disk.getUsedBytes();

  await expect(assets.importPhoto(PROJECT_ID, uri)).rejects.toMatchObject({
    title: 'Not enough space',
  });
});

test('readProxy regenerates the proxy after the image cache is cleared', async () => {
  const { path } = await importTestPhoto({ width: 3200, height: 20 });
  await clearImageCache(device.fileSystem);

  expect(decodeImage(await assets.readProxy(PROJECT_ID, path)).width()).toBe(1600);
});

test('readProxy waits for a proxy that another call is still writing', async () => {
  const { path } = await importTestPhoto({ width: 3200, height: 20 });
  await clearImageCache(device.fileSystem);
  const { moveFile, writeFile } = device.fileSystem;
  let concurrentRead;
  jest.spyOn(device.fileSystem, 'moveFile').mockImplementationOnce(async (uri, targetUri) => {
    await writeFile(targetUri, '');
    concurrentRead = assets.readProxy(PROJECT_ID, path);
    await yieldToEventLoop();
    await moveFile(uri, targetUri);
  });

  const bytes = await assets.readProxy(PROJECT_ID, path);

  expect(await concurrentRead).toEqual(bytes);
});

test('readProxy returns the original when there is no space for a proxy', async () => {
  const { path } = await importTestPhoto({ width: 3200, height: 20 });
  await clearImageCache(device.fileSystem);
  device.disk.capacityBytes = device.disk.getUsedBytes();

  expect(decodeImage(await assets.readProxy(PROJECT_ID, path)).width()).toBe(3200);
});

test('addBytes on a full disk leaves no truncated file', async () => {
  device.disk.capacityBytes = 10;

  const result = assets.addBytes(PROJECT_ID, new Uint8Array(100), 'png');

  await expect(result).rejects.toMatchObject({ code: 'not_enough_space' });
  expect(device.disk.listFiles()).toEqual([]);
});
