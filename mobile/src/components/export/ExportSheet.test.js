import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createImageLayer, createTextLayer } from '../../../test/support/builders';
import { addTestBook } from '../../../test/support/lambook';
import { createPhotoBytes } from '../../../test/support/rendering';
import { renderWithApp } from '../../../test/support/renderWithApp';
import { createTestApp } from '../../../test/support/testApp';
import { createPage } from '../../document/factories';
import { MEGABYTE } from '../../formats/bytes';
import { openPage, openProject } from '../../store/openProjectThunks';
import { settingsChanged } from '../../store/settingsSlice';
import ExportSheet from './ExportSheet';

let app;
let onClose;
beforeEach(async () => {
  app = await createTestApp();
  onClose = jest.fn();
});

/** Opens a book of two pages at its second page, which has `layers`. */
async function renderSheet({ layers, photos, defaultScope } = {}) {
  const pages = [createPage(), createPage({ layers })];
  const { id } = await addTestBook(app, { pages, photos });
  await app.store.dispatch(openProject(id));
  await app.store.dispatch(openPage(pages[1].id));
  renderWithApp(<ExportSheet defaultScope={defaultScope} onClose={onClose} />, app);
}

async function pressControls(...labels) {
  for (const label of labels) {
    const control = await screen.findByLabelText(label);
    await act(async () => {
      fireEvent.press(control);
    });
  }
}

const waitForClose = () => waitFor(() => expect(onClose).toHaveBeenCalled());

async function expectSharedFile(fileName, mimeType) {
  await waitForClose();
  expect(app.device.shareSheet.shareFile.mock.calls).toEqual([
    [expect.stringContaining(encodeURIComponent(fileName)), { mimeType }],
  ]);
}

test('one tap shares the current page in the default format', async () => {
  app.store.dispatch(settingsChanged({ defaultExportFormat: 'jpeg' }));
  await renderSheet();

  await pressControls('Share');

  await expectSharedFile('Test 001.jpg', 'image/jpeg');
});

test('all pages are shared as one zip', async () => {
  await renderSheet();

  await pressControls('All pages', 'Share');

  await expectSharedFile('Test.zip', 'application/zip');
});

test('saving all pages reports their count', async () => {
  await renderSheet({ defaultScope: 'all' });

  await pressControls('Save to Photos');

  await waitForClose();
  expect(screen.getByText('2 pages saved to Photos')).toBeOnTheScreen();
});

test('a denied permission saves nothing and offers Settings', async () => {
  app.device.photoLibrary.requestAddPermission.mockResolvedValue(false);
  await renderSheet();

  await pressControls('Save to Photos', 'Open Settings');

  await waitFor(() => expect(app.device.links.openSettings).toHaveBeenCalled());
  expect(app.device.photoLibrary.saveImage).not.toHaveBeenCalled();
});

test('Cancel shares nothing and leaves the sheet open', async () => {
  await renderSheet({ defaultScope: 'all' });

  fireEvent.press(screen.getByLabelText('Share'));
  fireEvent.press(screen.getByLabelText('Cancel'));

  await waitFor(() => expect(screen.getByLabelText('Share')).toBeEnabled());
  expect(app.device.shareSheet.shareFile).not.toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

test('an unavailable font is exported only after a confirmation', async () => {
  await renderSheet({ layers: [createTextLayer({ fontFamily: 'Unknown Sans' })] });

  await pressControls('Share', 'Export anyway');

  await expectSharedFile('Test 001.png', 'image/png');
});

test('a book over the size limit can be exported with smaller photos', async () => {
  const { fileSystem } = app.device;
  const { getFileSize } = fileSystem;
  fileSystem.getFileSize = async (uri) =>
    uri.includes('/assets/') ? 600 * MEGABYTE : getFileSize(uri);
  await renderSheet({
    layers: [createImageLayer()],
    photos: { 'assets/photo.jpg': createPhotoBytes({ width: 800, height: 800, format: 'jpeg' }) },
  });

  await pressControls('Project', 'Share', 'Export with smaller photos');

  await expectSharedFile('Test.lambook', 'application/octet-stream');
});

test('empty frames are counted in a notice', async () => {
  await renderSheet({
    layers: [createImageLayer({ path: null }), createImageLayer({ path: null })],
  });

  expect(await screen.findByText('2 photo frames are empty')).toBeOnTheScreen();
});

test('cancelling Save to Photos reports the pages that were saved', async () => {
  await renderSheet({ defaultScope: 'all' });
  let finishSave;
  app.device.photoLibrary.saveImage.mockReturnValueOnce(
    new Promise((resolve) => (finishSave = resolve)),
  );
  await pressControls('Save to Photos');
  await waitFor(() => expect(app.device.photoLibrary.saveImage).toHaveBeenCalled());

  await pressControls('Cancel');
  await act(async () => finishSave());

  expect(await screen.findByText('Stopped after saving 1 page to Photos')).toBeOnTheScreen();
});
