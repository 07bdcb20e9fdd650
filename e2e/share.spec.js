const { openApp, openProject, readState, restartApp } = require('./support/app');
const { answerDialog, getButton } = require('./support/controls');
const {
  expect,
  openSmallBook,
  readWebLink,
  setPasscode,
  shareOpenBook,
  signIn,
  startSharing,
  test,
} = require('./support/sharing');
const { PAGE_COLORS } = require('./support/viewerBooks');
const { expectPosition, getPagePoint, readPageIndexAt } = require('./support/viewerFixtures');

const UPLOAD_URL_PATTERN = /\/shares\/[^/]+$/;

const formatColor = (channels) => `#${Buffer.from(channels).toString('hex')}`;
const PAGES = ['Summer', 'Beach', 'Home'].map((text, index) => ({
  background: { type: 'solid', color: formatColor(PAGE_COLORS[index]) },
  layers: [{ kind: 'text', props: { text }, x: 270, y: 150 }],
}));

async function expectShownPage(reader, pageIndex) {
  const readIndex = async () => readPageIndexAt(reader, await getPagePoint(reader, 0.5, 0.7));
  await expect.poll(readIndex).toBe(pageIndex);
}

async function expectLinkStatus(webLink, status) {
  await expect.poll(async () => (await fetch(webLink)).status).toBe(status);
}

/** Resolves to the cover of the copy that a link has imported and opened. */
async function readImportedCover(page) {
  await getButton(page, 'Edit cover').waitFor();
  const { editor, library } = await readState(page);
  expect(library.summariesById[editor.project.id].share).toBeNull();
  return editor.pagesById[editor.pageIds[0]];
}

test.beforeEach(({ page }) => openSmallBook(page, PAGES));

test('sharing signs in, and the link shows the pages in a browser', async ({
  page,
  services,
  openReader,
}) => {
  const webLink = await shareOpenBook(page, services);

  const reader = await openReader(webLink);

  await expectShownPage(reader, 0);
  await getButton(reader, 'Next page').click();
  await expectPosition(reader, '1 of 2');
  await expectShownPage(reader, 1);
});

test('an update after a change keeps the link and reaches an open reader', async ({
  page,
  services,
  openReader,
}) => {
  const webLink = await shareOpenBook(page, services);
  const reader = await openReader(`${webLink}?page=1`);
  await getButton(page, 'Back').click();
  await getButton(page, 'Add page').first().click();

  await getButton(page, 'Share').click();
  await page.getByText('Changed since you shared it').waitFor();
  await getButton(page, 'Update shared book').click();

  await expectPosition(reader, '1 of 3');
  await expect(getButton(page, 'Share link')).toBeVisible();
  expect(await readWebLink(page)).toBe(webLink);
});

test('a failed upload offers Retry', async ({ page, services }) => {
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await startSharing(page, services);

  await getButton(page, 'Retry').click();

  await expectLinkStatus(await readWebLink(page), 200);
});

test('Cancel during the upload leaves the book unshared', async ({ page, services }) => {
  await page.route(UPLOAD_URL_PATTERN, () => {});
  await startSharing(page, services);
  await page.getByText(/^Uploading/).waitFor();

  await answerDialog(page, 'Cancel');

  await expect(getButton(page, 'Create link')).toBeVisible();
});

test('an upload that closing the app interrupts shows as failed', async ({ page, services }) => {
  await page.route(UPLOAD_URL_PATTERN, () => {});
  await startSharing(page, services);
  await page.getByText(/^Uploading/).waitFor();

  await restartApp(page);
  await openProject(page, 'Summer');
  await getButton(page, 'Share').click();

  await expect(page.getByText('Sharing failed')).toBeVisible();
});

test('a 401 returns to sign-in and then resumes the share', async ({ page, services }) => {
  async function revokeSessionFirst(route) {
    const { authorization } = route.request().headers();
    await fetch(`${services.apiUrl}/auth/session`, {
      method: 'DELETE',
      headers: { authorization },
    });
    await route.continue();
  }
  await page.route(UPLOAD_URL_PATTERN, revokeSessionFirst, { times: 1 });
  await startSharing(page, services);

  await page.getByText('Sign in again to continue').waitFor();
  await signIn(page, services);

  await expectLinkStatus(await readWebLink(page), 200);
});

test('Stop sharing closes the link', async ({ page, services }) => {
  const webLink = await shareOpenBook(page, services);

  await getButton(page, 'Stop sharing').click();
  await answerDialog(page, 'Stop sharing');

  await expect(getButton(page, 'Create link')).toBeVisible();
  await expectLinkStatus(webLink, 404);
});

test('Reset link replaces the link', async ({ page, services }) => {
  const webLink = await shareOpenBook(page, services);

  await getButton(page, 'Reset link').click();
  await answerDialog(page, 'Reset link');

  await expect(page.getByText(webLink)).toBeHidden();
  await expectLinkStatus(webLink, 404);
  await expectLinkStatus(await readWebLink(page), 200);
});

test('deleting a shared project offers to stop sharing', async ({ page, services }) => {
  const webLink = await shareOpenBook(page, services);
  await restartApp(page);

  await getButton(page, 'Options for Summer').click();
  await getButton(page, 'Delete').click();
  await answerDialog(page, 'Delete and stop sharing');

  await expect(page.getByText('Create your first design')).toBeVisible();
  await expectLinkStatus(webLink, 404);
});

test('the viewer’s app link imports a flattened copy', async ({ page, services, openReader }) => {
  const reader = await openReader(await shareOpenBook(page, services));
  const link = await reader.locator('a[href^="snipfold:"]').first().getAttribute('href');

  await openApp(page, { link });

  expect((await readImportedCover(page)).layers).toMatchObject([{ kind: 'image' }]);
});

test('a protected web link asks for the passcode until it is correct', async ({
  page,
  services,
}) => {
  const webLink = await shareOpenBook(page, services, { includesLayers: true });
  await setPasscode(page, 'tiles');

  await openApp(page, { link: webLink });
  await answerDialog(page, 'Open', 'wrong');
  await page.getByText('That passcode is wrong').waitFor();
  await answerDialog(page, 'Open', 'tiles');

  expect((await readImportedCover(page)).layers).toMatchObject([{ props: { text: 'Summer' } }]);
});
