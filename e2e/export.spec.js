const path = require('node:path');

const { PDFDocument } = require('@cantoo/pdf-lib');
const JSZip = require('jszip');
const sharp = require('sharp');

const { openApp, readState } = require('./support/app');
const { convertToViewportPoint, pinchOnCanvas, tapCanvas } = require('./support/canvas');
const { getButton } = require('./support/controls');
const { openEditor } = require('./support/editor');
const { exportFile, getExportSheet, importFile } = require('./support/export');
const { expect, test } = require('./support/fixtures');
const { createTestPhoto } = require('./support/testPhotos');

const CENTER = { x: 540, y: 675 };
const STAR = {
  kind: 'shape',
  props: { shape: 'star', w: 200, h: 200, fill: '#FF0000' },
  ...CENTER,
};

function openPoster(page, { project, layers = [STAR] } = {}) {
  return openEditor(page, { project: { title: 'Été 50/50', ...project }, layers });
}

async function exportProject(page, options) {
  await getButton(page, 'Export').click();
  return exportFile(page, options);
}

test('a poster is shared as a JPEG at 2×, named after its title', async ({ page }) => {
  await openPoster(page);

  const { name, buffer } = await exportProject(page, { format: 'JPEG', choices: ['2×'] });

  expect(name).toBe('Été 50 50.jpg');
  expect(await sharp(buffer).metadata()).toMatchObject({
    format: 'jpeg',
    width: 2160,
    height: 2700,
  });
});

test('a transparent PNG is saved to the photo library', async ({ page }) => {
  await openPoster(page);
  await getButton(page, 'Export').click();
  await getExportSheet(page).getByRole('switch', { name: 'Transparent background' }).click();

  const { buffer } = await exportFile(page, { action: 'Save to Photos' });

  await expect(page.getByText('Saved to Photos')).toBeVisible();
  expect((await sharp(buffer).stats()).isOpaque).toBe(false);
});

test('zoom and selection change no exported pixel', async ({ page }) => {
  await openPoster(page);
  const expected = await exportProject(page);
  await tapCanvas(page, CENTER);

  const fittedFile = await exportProject(page);
  await pinchOnCanvas(page, { x: 540, y: 100 }, { scale: 16, radius: 10 });
  const zoomedFile = await exportProject(page);

  expect((await readState(page)).editor.selectedLayerIds).toHaveLength(1);
  expect((await convertToViewportPoint(page, { x: 0, y: 0 })).x).toBeLessThan(-1000);
  expect(fittedFile.buffer.equals(expected.buffer)).toBe(true);
  expect(zoomedFile.buffer.equals(expected.buffer)).toBe(true);
});

test('zooming out changes no exported pixel', async ({ page }) => {
  await openPoster(page);
  const expected = await exportProject(page);

  await pinchOnCanvas(page, { x: 540, y: 100 }, { scale: 0.1, radius: 170 });
  const { buffer } = await exportProject(page);

  expect((await convertToViewportPoint(page, { x: 0, y: 0 })).x).toBeGreaterThan(140);
  expect(buffer.equals(expected.buffer)).toBe(true);
});

test('an A4 poster prints at its true size', async ({ page }) => {
  await openPoster(page, { project: { width: 2480, height: 3508 } });

  const { buffer } = await exportProject(page, { format: 'PDF', action: 'Print' });

  const pdf = await PDFDocument.load(buffer);
  expect(pdf.getPage(0).getSize()).toEqual({ width: 595.28, height: 841.89 });
});

test('a poster looks the same after export and import of its project file', async ({ page }) => {
  const photoLayer = { kind: 'image', photo: await createTestPhoto(), ...CENTER, rotation: 20 };
  await openPoster(page, { layers: [photoLayer, STAR] });
  const expected = await exportProject(page);
  const file = await exportProject(page, { format: 'Project' });
  await getButton(page, 'Back').click();

  await importFile(page, file);

  expect(file.name).toBe('Été 50 50.lambook');
  expect((await exportProject(page)).buffer.equals(expected.buffer)).toBe(true);
});

test('an imported book exports all its pages without opening the Editor', async ({ page }) => {
  await openApp(page);
  await importFile(page, path.join(__dirname, '../mobile/test/fixtures/version-1.lambook'));

  const { buffer } = await exportProject(page);

  expect(Object.keys((await JSZip.loadAsync(buffer)).files)).toHaveLength(5);
});

test('importing another kind of file names the cause and adds no project', async ({ page }) => {
  await openApp(page);

  await importFile(page, await createTestPhoto());

  await expect(page.getByText('Not a valid book file')).toBeVisible();
  await expect(page.getByText('It’s another kind of file')).toBeVisible();
  await expect(page.getByText('Create your first design')).toBeVisible();
});
