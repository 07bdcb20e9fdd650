const { createProject, openApp, readCurrentPage, readState, setOffline } = require('./support/app');
const { expectPreviewPosition } = require('./support/book');
const { chooseFiles, getButton, tapButton } = require('./support/controls');
const { exportFile } = require('./support/export');
const { expect, test } = require('./support/fixtures');
const { decodePixels, expectColor } = require('./support/pixels');
const { createTestPhoto } = require('./support/testPhotos');

const PHOTO_COLOR = '#2A9D8F';
const DAMAGED_PHOTO = {
  name: 'damaged.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image at all'),
};

function countTaps() {
  globalThis.tapCount = 0;
  addEventListener('pointerdown', () => (globalThis.tapCount += 1), { capture: true });
}

const readTapCount = (page) => page.evaluate(() => globalThis.tapCount);

async function createPhotos(photoCount) {
  return Array(photoCount).fill(
    await createTestPhoto({ width: 160, height: 120, color: PHOTO_COLOR }),
  );
}

async function startPhotoBook(page, photos) {
  await tapButton(page, 'Book from photos');
  await chooseFiles(page, getButton(page, 'Choose photos'), photos);
}

async function readFramePaths(page) {
  await getButton(page, 'Export').waitFor();
  const { layers } = await readCurrentPage(page);
  return layers.filter(({ kind }) => kind === 'image').map(({ props }) => props.currentPath);
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(countTaps);
  await openApp(page);
});

test('an offline first launch exports a poster with a photo in at most 8 taps', async ({
  page,
}) => {
  await setOffline(page, true);

  await tapButton(page, 'Flower market template');
  await chooseFiles(page, getButton(page, 'Add your photo'), await createPhotos(1));
  await tapButton(page, 'Export');
  const { buffer } = await exportFile(page);

  expectColor(await decodePixels(buffer), { x: 540, y: 550 }, PHOTO_COLOR);
  expect(await readTapCount(page)).toBeLessThanOrEqual(8);
});

test('a book of 30 photos plays in Preview in at most 6 taps', async ({ page }) => {
  await startPhotoBook(page, await createPhotos(30));
  await page.getByRole('radio', { name: 'Magazine' }).click();
  await tapButton(page, 'Create book');
  await tapButton(page, 'Preview');
  await page.getByLabel('Opening the book').waitFor({ state: 'detached' });
  await tapButton(page, 'Next page');

  await expectPreviewPosition(page, '1 of 11');
  expect(await readTapCount(page)).toBeLessThanOrEqual(6);
});

test('the empty Home scrolls to the last poster template', async ({ page }) => {
  await getButton(page, 'Jazz night template').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getButton(page, 'Photo quote template')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('a template from New project opens with empty frames', async ({ page }) => {
  await tapButton(page, 'New project');
  await page.getByRole('radio', { name: 'Scrapbook' }).click();

  await tapButton(page, 'Beach day template');
  await tapButton(page, 'Start without photos');

  expect(await readFramePaths(page)).toEqual([null, null, null]);
});

test('a template takes the title and the size that were set in New project', async ({ page }) => {
  await getButton(page, 'New project').click();
  await page.getByRole('radio', { name: /^A4/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Summer fair');

  await getButton(page, 'Jazz night template').click();
  await getButton(page, 'Start without photos').click();

  await expect(page.getByRole('heading', { name: 'Summer fair' })).toBeVisible();
  expect((await readState(page)).editor.project).toMatchObject({ width: 2480, height: 3508 });
});

test('Back from a design made in the full gallery returns to Home', async ({ page }) => {
  await tapButton(page, 'New project');
  await page.getByRole('button', { name: /^See all/ }).click();
  await tapButton(page, 'Flip books');
  await tapButton(page, 'Travel journal template');
  await tapButton(page, 'Start without photos');
  await getButton(page, 'Edit cover').waitFor();

  await tapButton(page, 'Back');

  await expect(getButton(page, 'Options for Travel journal')).toBeVisible();
});

test('a blank scrapbook starts on kraft paper', async ({ page }) => {
  await createProject(page, { type: 'Scrapbook' });

  expect((await readCurrentPage(page)).background).toMatchObject({
    paperId: 'kraft',
    color: '#CDAA7D',
  });
});

test('a picked background survives a change of type', async ({ page }) => {
  await tapButton(page, 'New project');
  await tapButton(page, 'Red');

  await page.getByRole('radio', { name: 'Scrapbook' }).click();
  await tapButton(page, 'Create');

  await expect
    .poll(() => readCurrentPage(page))
    .toMatchObject({ background: { color: '#E63946' } });
});

test('"Add more" stops at 200 photos', async ({ page }) => {
  await startPhotoBook(page, await createPhotos(150));

  await chooseFiles(page, getButton(page, 'Add more'), await createPhotos(51));

  await expect(page.getByText('You can use up to 200 photos')).toBeVisible();
  await expect(page.getByText('200 of 200')).toBeVisible();
});

test('a picked photo can be removed', async ({ page }) => {
  await startPhotoBook(page, await createPhotos(3));

  await tapButton(page, 'Remove photo 2');

  await expect(page.getByText('2 of 200')).toBeVisible();
});

test('an unreadable photo is reported and skipped', async ({ page }) => {
  await startPhotoBook(page, [DAMAGED_PHOTO, ...(await createPhotos(2))]);
  await page.getByText('Can’t open').waitFor();

  await tapButton(page, 'Create book');

  await expect(page.getByText('Added 2 of 3 photos')).toBeVisible();
  await expect(getButton(page, 'Edit cover')).toBeVisible();
});

test('Cancel keeps the picked photos and creates no book', async ({ page }) => {
  await startPhotoBook(page, Array(40).fill(await createTestPhoto({ width: 3000, height: 2000 })));
  await tapButton(page, 'Create book');

  await tapButton(page, 'Cancel');

  await expect(getButton(page, 'Create book')).toBeEnabled();
  await expect(page.getByText('40 of 200')).toBeVisible();
  expect((await readState(page)).library.summariesById).toEqual({});
});
