const {
  createProject,
  openApp,
  openProject,
  readState,
  restartApp,
  seedProject,
} = require('./support/app');
const { expectCanvasColor } = require('./support/canvas');
const { answerDialog, getButton, tapButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { createTestPhoto } = require('./support/testPhotos');

test.beforeEach(({ page }) => openApp(page));

async function seedOneOfEachType(page) {
  await seedProject(page, { project: { type: 'poster', title: 'Summer sale' } });
  await seedProject(page, { project: { type: 'scrapbook', title: 'Beach day' } });
  await seedProject(page, { project: { type: 'book', title: 'Summer trip' }, pages: [{}, {}, {}] });
}

// Only the cards of the grid have this button.
const getMenuButton = (page, title) => getButton(page, `Options for ${title}`);

async function expectGridTitles(page, titles) {
  await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(titles.length);
  for (const title of titles) await expect(getMenuButton(page, title)).toBeVisible();
}

test('the type filter shows only flip books, with their page count', async ({ page }) => {
  await seedOneOfEachType(page);

  await tapButton(page, 'Flip book');

  await expectGridTitles(page, ['Summer trip']);
  await expect(page.getByText('3 pages')).toBeVisible();
});

test('search matches titles in any letter case', async ({ page }) => {
  await seedOneOfEachType(page);

  await tapButton(page, 'Search');
  await page.getByRole('textbox', { name: 'Search by title' }).fill(' SUMMER ');

  await expectGridTitles(page, ['Summer trip', 'Summer sale']);
});

test('a long press offers Rename, and the title survives a restart', async ({ page }) => {
  await seedProject(page, { project: { title: 'Draft' } });

  await getButton(page, 'Draft').first().hover();
  await page.mouse.down();
  await getButton(page, 'Rename').waitFor();
  await page.mouse.up();
  await tapButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Final');
  await tapButton(page, 'Save');
  await expectGridTitles(page, ['Final']);
  await restartApp(page);

  await expectGridTitles(page, ['Final']);
});

test('Duplicate adds a copy', async ({ page }) => {
  await seedProject(page, { project: { title: 'Menu' } });

  await getMenuButton(page, 'Menu').click();
  await tapButton(page, 'Duplicate');

  await expectGridTitles(page, ['Menu copy', 'Menu']);
});

test('Delete removes a project only after confirmation', async ({ page }) => {
  await seedProject(page, { project: { title: 'Old' } });
  async function answerDeleteDialog(buttonName) {
    await getMenuButton(page, 'Old').click();
    await tapButton(page, 'Delete');
    await answerDialog(page, buttonName);
  }

  await answerDeleteDialog('Cancel');
  await expectGridTitles(page, ['Old']);
  await answerDeleteDialog('Delete');

  await expect(page.getByText('Create your first design')).toBeVisible();
});

test('the A4 preset creates a page of 2480×3508', async ({ page }) => {
  await createProject(page, { preset: 'A4' });

  expect((await readState(page)).editor.project).toMatchObject({ width: 2480, height: 3508 });
});

test('New project applies a custom size and a background color', async ({ page }) => {
  await tapButton(page, 'New project');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('textbox', { name: 'Width' }).fill('600');
  await page.getByRole('textbox', { name: 'Height' }).fill('400');
  await tapButton(page, 'Red');
  await tapButton(page, 'Create');

  await expect(page.getByRole('img', { name: 'Page, 600 by 400 pixels' })).toBeVisible();
  await expectCanvasColor(page, { x: 300, y: 200 }, '#E63946');
});

test('leaving New project asks before it discards a typed title', async ({ page }) => {
  await tapButton(page, 'New project');
  await page.getByRole('textbox', { name: 'Title' }).fill('School play');

  await tapButton(page, 'Back');
  await answerDialog(page, 'Discard');

  await expect(getButton(page, 'New project')).toBeVisible();
});

test('the default export format survives a restart', async ({ page }) => {
  const formatPicker = page.getByRole('combobox', { name: 'Default export format' });
  await tapButton(page, 'Settings');

  await formatPicker.selectOption('jpeg');
  await restartApp(page);
  await tapButton(page, 'Settings');

  await expect(formatPicker).toHaveValue('jpeg');
});

test('a photo still shows after "Clear image cache"', async ({ page }) => {
  const color = '#2A9D8F';
  const layer = { kind: 'image', photo: await createTestPhoto({ color }), x: 540, y: 675 };
  const { title } = await seedProject(page, { pages: [{ layers: [layer] }] });

  await tapButton(page, 'Settings');
  await tapButton(page, 'Clear image cache');
  await expect(page.getByText('Image cache cleared')).toBeVisible();
  await restartApp(page);
  await openProject(page, title);

  await expectCanvasColor(page, layer, color);
});

test('the license list opens the text of a license', async ({ page }) => {
  await tapButton(page, 'Settings');
  await tapButton(page, 'Third-party licenses');

  await page.getByText('MIT', { exact: true }).first().click();

  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
});
