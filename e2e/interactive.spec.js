const decodeQrCode = require('jsqr');
const sharp = require('sharp');

const { createProject, openProject, restartApp } = require('./support/app');
const { tapCanvas } = require('./support/canvas');
const { answerDialog, getButton, selectTab } = require('./support/controls');
const { closeSheet, readLayers, tapLayerAction, tapTool } = require('./support/editor');
const { exportFile, readDownload } = require('./support/export');
const { expect, openSmallBook, setPasscode, shareOpenBook, test } = require('./support/sharing');
const { expectPosition } = require('./support/viewerFixtures');

const POINTS = {
  Website: { x: 270, y: 120 },
  Quiz: { x: 270, y: 300 },
  Ending: { x: 270, y: 480 },
};
const COVER_LAYERS = Object.entries(POINTS).map(([text, point]) => ({
  kind: 'text',
  props: { text },
  ...point,
}));
const TITLE = 'Our "best" <b>trip</b>';

const getAddressField = (page) => page.getByRole('textbox', { name: 'Web or email address' });

async function readQrCode(imageBuffer) {
  const image = sharp(imageBuffer).ensureAlpha().raw();
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return decodeQrCode(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

async function openLinkSheet(page, text) {
  await tapCanvas(page, POINTS[text]);
  await tapLayerAction(page, 'Link');
}

// The share card is captured at the screen's pixel ratio.
test.use({ deviceScaleFactor: 2 });

test.beforeEach(({ page }) => openSmallBook(page, [{ layers: COVER_LAYERS }, {}, {}, {}], TITLE));

test('two readers follow a presenter until the presentation stops', async ({
  page,
  services,
  openReader,
}) => {
  const webLink = await shareOpenBook(page, services);
  const readers = [await openReader(webLink), await openReader(webLink)];

  await getButton(page, 'Present').click();
  await page.getByText('2 watching').waitFor();
  await getButton(page, 'Next page').click();

  for (const reader of readers) await expectPosition(reader, '1 of 3');
  await getButton(page, 'Stop presenting').click();
  await expect(readers[0].getByText('The presentation has ended')).toBeVisible();
});

test('a presenter in landscape shows readers every page', async ({
  page,
  services,
  openReader,
}) => {
  const reader = await openReader(await shareOpenBook(page, services));
  await page.setViewportSize({ width: 844, height: 390 });
  await getButton(page, 'Present').click();
  await page.getByText('1 watching').waitFor();

  await getButton(page, 'Next page').click();
  await expectPosition(reader, '1 of 3');
  await getButton(page, 'Next page').click();

  await expectPosition(reader, '2 of 3');
});

test('a changed book is updated before it is presented', async ({ page, services, openReader }) => {
  const reader = await openReader(await shareOpenBook(page, services));
  await getButton(page, 'Back').click();
  await getButton(page, 'Add page').click();
  await getButton(page, 'Preview').click();

  await getButton(page, 'Present').click();
  await answerDialog(page, 'Update and present');
  await page.getByText('1 watching').waitFor();
  await getButton(page, 'Next page').click();

  await expectPosition(reader, '1 of 4');
});

test('the presenter of a protected book reconnects after a dropped connection', async ({
  page,
  services,
  openReader,
}) => {
  const sockets = [];
  await page.routeWebSocket(/\/events/, (socket) => sockets.push(socket, socket.connectToServer()));
  await restartApp(page);
  await openProject(page, TITLE);
  const webLink = await shareOpenBook(page, services);
  await setPasscode(page, 'tiles');
  const reader = await openReader(webLink);
  await reader.getByLabel('Passcode').fill('tiles');
  await getButton(reader, 'Open book').click();
  await getButton(page, 'Present').click();
  await page.getByText('1 watching').waitFor();

  await Promise.all(sockets.map((socket) => socket.close()));
  await getButton(page, 'Next page').click();

  await expectPosition(reader, '1 of 3');
});

test('links and a note made in the app work in the viewer', async ({
  page,
  services,
  openReader,
}) => {
  await getButton(page, 'Edit cover').click();
  await openLinkSheet(page, 'Website');
  await getAddressField(page).fill('example.com');
  await closeSheet(page);
  await openLinkSheet(page, 'Quiz');
  await selectTab(page, 'Note');
  await page.getByRole('textbox', { name: 'Note' }).fill('It’s Lisbon');
  await closeSheet(page);
  await openLinkSheet(page, 'Ending');
  await selectTab(page, 'Go to page');
  await getButton(page, 'Page 3').click();
  await closeSheet(page);
  await getButton(page, 'Back').click();

  const reader = await openReader(await shareOpenBook(page, services));

  const getLink = (name) => reader.getByRole('link', { name });
  await expect(getLink('Website')).toHaveAttribute('href', 'https://example.com/');
  await getButton(reader, 'Quiz').tap();
  await expect(reader.getByRole('dialog', { name: 'Note' })).toContainText('It’s Lisbon');
  await reader.keyboard.press('Escape');
  await getLink('Ending').tap();
  await expectPosition(reader, '3 of 3');
});

test('a javascript: link is refused', async ({ page }) => {
  await getButton(page, 'Edit cover').click();
  await openLinkSheet(page, 'Website');

  await getAddressField(page).fill('javascript:alert(1)');
  await closeSheet(page);

  await expect(page.getByText('Link not saved')).toBeVisible();
  expect((await readLayers(page))[0].link).toBeNull();
});

test('a poster’s exported QR code decodes to a shared book’s link', async ({ page, services }) => {
  const webLink = await shareOpenBook(page, services);
  await restartApp(page);
  await createProject(page);

  await tapTool(page, 'QR code');
  await getButton(page, TITLE).click();
  await getButton(page, 'Add QR code').click();
  await getButton(page, 'Export').click();

  expect(await readQrCode((await exportFile(page)).buffer)).toBe(webLink);
});

test('the saved share card’s QR code decodes to the link', async ({ page, services }) => {
  const webLink = await shareOpenBook(page, services);
  await getButton(page, 'QR card').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save').click(),
  ]);

  expect(await readQrCode((await readDownload(download)).buffer)).toBe(webLink);
});

test('the embed snippet shows the book, and its title stays text', async ({
  page,
  services,
  openReader,
}) => {
  await shareOpenBook(page, services);
  await getButton(page, 'Embed').click();
  const host = await openReader(`${services.apiUrl}/health`);

  await host.setContent(await page.evaluate(() => globalThis.snipfold.device.clipboard.text));

  await expect(host.locator('iframe')).toHaveAttribute('title', TITLE);
  await expect(getButton(host.frameLocator('iframe'), 'Next page')).toBeVisible();
});
