const decodeQrCode = require('jsqr');
const sharp = require('sharp');

const { answerDialog, getButton } = require('./support/controls');
const { closeSheet, openEditor, readLayers, tapLayerAction, tapTool } = require('./support/editor');
const { exportFile } = require('./support/export');
const { expect, openSmallBook, readWebLink, shareOpenBook, test } = require('./support/sharing');

const LONG_TITLE = 'Our wonderful summer trip down the rivers of Portugal';

const getAddressField = (page) => page.getByRole('textbox', { name: 'Web or email address' });

async function openQrFormOfSharedBook(page, services) {
  await openSmallBook(page, [{}, {}], LONG_TITLE);
  await shareOpenBook(page, services);
  await getButton(page, 'Back').click();
  await getButton(page, 'Edit cover').click();
  await tapTool(page, 'QR code');
}

test('an exported QR code decodes to the address from the Link sheet', async ({ page }) => {
  await openEditor(page);
  await tapTool(page, 'QR code');
  await getAddressField(page).fill('old.example');
  await getButton(page, 'Add QR code').click();

  await tapLayerAction(page, 'Link');
  await getAddressField(page).fill('Watch this https://new.example/v');
  await closeSheet(page);
  await getButton(page, 'Export').click();

  const image = sharp((await exportFile(page)).buffer);
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const qrCode = decodeQrCode(new Uint8ClampedArray(data), info.width, info.height);
  expect(qrCode.data).toBe('https://new.example/v');
});

test('Reset link rewrites the book’s own QR code', async ({ page, services }) => {
  await openQrFormOfSharedBook(page, services);
  await getButton(page.getByRole('dialog'), LONG_TITLE).click();
  await getButton(page, 'Add QR code').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Share').click();

  await getButton(page, 'Reset link').click();
  await answerDialog(page, 'Reset link');

  await expect(page.getByText('Its own links and QR codes now use it')).toBeVisible();
  expect((await readLayers(page))[0].props.qrText).toBe(await readWebLink(page));
});

test('the chip of a long title fits a 320 px screen', async ({ page, services }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openQrFormOfSharedBook(page, services);

  const { x, width } = await getButton(page.getByRole('dialog'), LONG_TITLE).boundingBox();
  expect(x + width).toBeLessThanOrEqual(320);
});
