const {
  openApp,
  openProject,
  readCurrentPage,
  readState,
  seedProject,
  setDiskCapacity,
} = require('./support/app');
const { getButton } = require('./support/controls');
const { exportFile } = require('./support/export');
const { expect, test } = require('./support/fixtures');

function receiveUrl(page, url) {
  return page.evaluate((value) => globalThis.snipfold.device.links.receiveUrl(value), url);
}

async function expectEditor(page, title) {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeVisible();
}

/** Opens the poster "First" and resolves to its summary and that of the poster "Second". */
async function openFirstOfTwoPosters(page) {
  await openApp(page);
  const first = await seedProject(page, { project: { title: 'First' } });
  const second = await seedProject(page, { project: { title: 'Second' } });
  await openProject(page, 'First');
  return { first, second };
}

function addUnsavedLayer(page) {
  return page.evaluate(() => {
    const { actions, factories, store } = globalThis.snipfold;
    store.dispatch(actions.insertLayers([factories.createLayer('text', { text: 'Unsaved' })]));
  });
}

test('a link opens its project from a cold start, above Home', async ({ page }) => {
  await openApp(page);
  const { id } = await seedProject(page, { project: { title: 'Linked' } });

  await openApp(page, { link: `app://open?project=${id}` });

  await expectEditor(page, 'Linked');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'New project')).toBeVisible();
});

test('a link to another project saves the open one first', async ({ page }) => {
  const { first, second } = await openFirstOfTwoPosters(page);
  await addUnsavedLayer(page);

  await receiveUrl(page, `snipfold://open?project=${second.id}`);

  await expectEditor(page, 'Second');
  await openApp(page, { link: `app://open?project=${first.id}` });
  await expectEditor(page, 'First');
  expect((await readCurrentPage(page)).layers).toHaveLength(1);
});

test('a link leaves the open project on screen when it cannot be saved', async ({ page }) => {
  const { second } = await openFirstOfTwoPosters(page);
  await setDiskCapacity(page, 0);
  await addUnsavedLayer(page);

  await receiveUrl(page, `app://open?project=${second.id}`);

  await expect(page.getByRole('alert')).toContainText('Not enough space');
  await expectEditor(page, 'First');
});

test('a link to the open project keeps its undo history', async ({ page }) => {
  const { first } = await openFirstOfTwoPosters(page);
  await addUnsavedLayer(page);
  await receiveUrl(page, 'app://open?project=unknown');
  await expect(page.getByText('Project not found')).toBeVisible();

  await receiveUrl(page, `app://open?project=${first.id}`);

  await expect(getButton(page, 'Undo')).toBeEnabled();
});

test('a link to an unknown project offers a Home button', async ({ page }) => {
  await openApp(page, { link: 'app://open?project=../unknown' });
  await expect(page.getByText('Project not found')).toBeVisible();

  await getButton(page, 'Home').click();

  await expect(getButton(page, 'New project')).toBeVisible();
});

test('a file from another app is imported, and its Inbox copy is deleted', async ({ page }) => {
  const { first } = await openFirstOfTwoPosters(page);
  await getButton(page, 'Export').click();
  const { buffer } = await exportFile(page, { format: 'Project' });
  const uri = await page.evaluate(async (bytes) => {
    const { fileSystem } = globalThis.snipfold.device;
    const inboxUri = `${fileSystem.documentDirectory}/Inbox`;
    await fileSystem.createDirectory(inboxUri);
    await fileSystem.writeFile(`${inboxUri}/First.lambook`, new Uint8Array(bytes));
    return `${inboxUri}/First.lambook`;
  }, Array.from(buffer));

  await receiveUrl(page, uri);

  const readOpenProjectId = async () => (await readState(page)).editor.project?.id ?? first.id;
  await expect.poll(readOpenProjectId).not.toBe(first.id);
  await expectEditor(page, 'First');
  expect(await page.evaluate(() => globalThis.snipfold.device.disk.listFiles())).not.toContain(uri);
});
