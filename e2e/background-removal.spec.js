const { setOffline } = require('./support/app');
const { dragSlider, getButton, tapButton } = require('./support/controls');
const { closeSheet, tapLayerAction } = require('./support/editor');
const { expect, test } = require('./support/fixtures');
const {
  closeImageEditor,
  exportPixels,
  openImageEditor,
  openPhoto,
  PAGE_CENTER,
  readPhotoProps,
} = require('./support/photos');
const { expectColor } = require('./support/pixels');
const { createSvgPhoto, createTestPhoto } = require('./support/testPhotos');

const REMOVAL_URL_PATTERN = /remove-background/;
const REMOVAL_TIMEOUT_MS = 45_000;
const GREEN = '#2FA84F';
const BLACK = '#000000';
const WHITE = '#FFFFFF';
const SCARF_COLOR = '#D62828';
const BLACK_PAGE = { background: BLACK };
// In page pixels, with the photo uncropped.
const BACKGROUND_POINT = { x: 180, y: 300 };
const SCARF_POINT = { x: 500, y: 452 };

// A slightly blurred snowman on green.
const SNOWMAN_SVG = `<svg width="800" height="600">
  <filter id="blur" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="2"/></filter>
  <rect width="800" height="600" fill="${GREEN}"/>
  <g fill="${WHITE}" filter="url(#blur)">
    <circle cx="400" cy="380" r="150"/><circle cx="400" cy="180" r="100"/>
  </g>
  <rect x="345" y="238" width="110" height="28" rx="12" fill="${SCARF_COLOR}"/>
  <g fill="#222222">
    <circle cx="365" cy="160" r="11"/><circle cx="435" cy="160" r="11"/>
    <circle cx="400" cy="350" r="13"/><circle cx="400" cy="420" r="13"/>
  </g>
  <path d="M395 180l50 12l-50 12z" fill="#F77F00"/>
</svg>`;

function waitForCutout(page) {
  return getButton(page, 'Revert').waitFor({ timeout: REMOVAL_TIMEOUT_MS });
}

/** Removes the background of the selected photo from the Editor, and leaves its sheet open. */
async function removeBackground(page) {
  await tapLayerAction(page, 'Remove BG');
  await waitForCutout(page);
}

const isGreenish = (red, green, blue) => green - Math.max(red, blue) > 16;
const isGreen = (red, green, blue) => green - Math.max(red, blue) > 32;
const isRed = (red, green) => red > 180 && green < 90;

/** Returns the indexes of the pixels that satisfy `predicate(red, green, blue)`. */
function findPixels({ data }, predicate) {
  const indexes = [];
  for (let offset = 0; offset < data.length; offset += 4) {
    if (predicate(data[offset], data[offset + 1], data[offset + 2])) indexes.push(offset / 4);
  }
  return indexes;
}

test('offline, Remove background is disabled and shows "Needs internet"', async ({ page }) => {
  await openImageEditor(page);

  await setOffline(page, true);

  await expect(getButton(page, 'Remove background')).toBeDisabled();
  await expect(page.getByText('Needs internet')).toBeVisible();
});

test('Cancel aborts the request and leaves the photo unchanged', async ({ page }) => {
  await openImageEditor(page);
  const initialProps = await readPhotoProps(page);
  await page.route(REMOVAL_URL_PATTERN, () => {});
  await Promise.all([
    page.waitForRequest(REMOVAL_URL_PATTERN),
    tapButton(page, 'Remove background'),
  ]);
  const dialog = page.getByRole('alertdialog');
  await expect(dialog.getByRole('progressbar')).toBeVisible();

  await Promise.all([page.waitForEvent('requestfailed'), tapButton(dialog, 'Cancel')]);

  await expect(dialog).toBeHidden();
  expect(await readPhotoProps(page)).toEqual(initialProps);
});

test.describe('with the worker and its model', () => {
  test.beforeAll(({ removalWorker }) => removalWorker);

  test('the background turns transparent, and Revert restores it', async ({ page }) => {
    await openImageEditor(page, { photo: await createSvgPhoto(SNOWMAN_SVG) });
    const initialProps = await readPhotoProps(page);

    await tapButton(page, 'Remove background');
    await waitForCutout(page);
    await closeImageEditor(page);

    expect((await readPhotoProps(page)).bgRemoved).toBe(true);
    const pixels = await exportPixels(page, { isTransparent: true });
    expectColor(pixels, BACKGROUND_POINT, '#00000000');
    expectColor(pixels, SCARF_POINT, `${SCARF_COLOR}FF`);

    await tapLayerAction(page, 'Edit');
    await tapButton(page, 'Revert');
    await closeImageEditor(page);

    expect(await readPhotoProps(page)).toEqual(initialProps);
    expectColor(await exportPixels(page), BACKGROUND_POINT, GREEN);
  });

  test('a soft white subject on green has no green rim on black', async ({ page }) => {
    // Larger than the upload, so that the answer is scaled up.
    const largeSvg = SNOWMAN_SVG.replace(
      'width="800" height="600"',
      'width="2400" height="1800" viewBox="0 0 800 600"',
    );
    const photo = await createSvgPhoto(largeSvg);
    await openPhoto(page, { photo, props: { w: 800, h: 600 }, project: BLACK_PAGE });

    await removeBackground(page);
    await closeSheet(page);

    const pixels = await exportPixels(page);
    expectColor(pixels, PAGE_CENTER, WHITE);
    // A rim is about 3,000 pixels. The server leaves a tint on about 30, in the notches of the neck.
    expect(findPixels(pixels, isGreenish).length).toBeLessThan(100);
    expect(findPixels(pixels, isGreen)).toEqual([]);
  });

  test('an orientation-6 JPEG on a cropped layer keeps its framing', async ({ page }) => {
    const photo = await createSvgPhoto(SNOWMAN_SVG, { orientation: 6 });
    const props = { crop: { x: 0.4, y: 0.1, w: 0.6, h: 0.6 } };
    await openPhoto(page, { photo, props, project: BLACK_PAGE });
    const expectedScarfPixels = findPixels(await exportPixels(page), isRed);

    await removeBackground(page);
    await closeSheet(page);

    const pixels = await exportPixels(page);
    expectColor(pixels, { x: 800, y: 300 }, BLACK);
    expectColor(pixels, { x: 233, y: 520 }, SCARF_COLOR);
    expect(findPixels(pixels, isRed)).toEqual(expectedScarfPixels);
  });

  test('the sticker outline follows the subject, not the box', async ({ page }) => {
    await openPhoto(page, { photo: await createSvgPhoto(SNOWMAN_SVG), project: BLACK_PAGE });
    await removeBackground(page);

    await dragSlider(page, 'Outline', 0.8);
    await closeSheet(page);

    const pixels = await exportPixels(page);
    expectColor(pixels, { x: 330, y: 580 }, WHITE);
    expectColor(pixels, { x: 90, y: 580 }, BLACK);
  });

  test('a photo without a subject gets a message and stays unchanged', async ({ page }) => {
    await openImageEditor(page, { photo: await createTestPhoto() });
    const initialProps = await readPhotoProps(page);

    await tapButton(page, 'Remove background');

    await expect(page.getByRole('alert')).toContainText('No subject found', {
      timeout: REMOVAL_TIMEOUT_MS,
    });
    expect(await readPhotoProps(page)).toEqual(initialProps);
  });
});
