// Each fixture is what a release stored on a phone for one shared book: the document directory,
// and the key-value store as key-values.json. A released fixture never changes; a change to the
// stored format needs a migration and a new fixture.
import JSZip from 'jszip';

import {
  importBytes,
  listFixtureNames,
  readFixtureBook,
  readNormalizedBook,
  writeExternalFile,
} from '../../test/support/lambook';
import { createMemoryDevice } from '../../test/support/memoryDevice';
import { createTestApp } from '../../test/support/testApp';
import { selectProjectSummaries } from '../store/librarySlice';
import { openProject, saveOpenProject } from '../store/openProjectThunks';
import { insertBlankPage } from '../store/pageThunks';
import { selectSettings } from '../store/settingsSlice';

const DOCUMENT_PREFIX_PATTERN = /^documents\//;
const EXPECTED_SUMMARY = {
  title: 'Every field',
  pageCount: 5,
  coverStyle: 'soft',
  spineColor: '#C0362C',
  share: { status: 'shared', webLink: 'https://snipfold.test/v/abc123', includesLayers: true },
};

async function launchFromFixture(fileName, { hasKeyValues = true } = {}) {
  const zip = await JSZip.loadAsync(readFixtureBook(fileName));
  const device = createMemoryDevice();
  for (const file of zip.file(DOCUMENT_PREFIX_PATTERN)) {
    const relativePath = file.name.replace(DOCUMENT_PREFIX_PATTERN, '');
    const uri = `${device.fileSystem.documentDirectory}/${relativePath}`;
    await writeExternalFile({ device }, await file.async('uint8array'), uri);
  }
  if (hasKeyValues) {
    const entries = JSON.parse(await zip.file('key-values.json').async('string'));
    for (const [key, value] of entries) await device.keyValueStore.setItem(key, value);
  }
  return createTestApp({ device });
}

const getSummaries = ({ store }) => selectProjectSummaries(store.getState());

describe.each(listFixtureNames(/^storage-/))('%s', (fileName) => {
  test('lists its book', async () => {
    const app = await launchFromFixture(fileName);

    expect(getSummaries(app)).toMatchObject([EXPECTED_SUMMARY]);
  });

  test('lists its book from the manifest alone', async () => {
    const app = await launchFromFixture(fileName, { hasKeyValues: false });

    expect(getSummaries(app)).toMatchObject([EXPECTED_SUMMARY]);
  });

  test('has the values and photo bytes of version-1.lambook', async () => {
    const app = await launchFromFixture(fileName);
    const [{ id }] = getSummaries(app);
    const expected = await readNormalizedBook(app, (await importBytes(app, readFixtureBook())).id);

    expect(await readNormalizedBook(app, id)).toEqual(expected);
  });

  test('can be edited and saved', async () => {
    const app = await launchFromFixture(fileName);
    await app.store.dispatch(openProject(getSummaries(app)[0].id));

    await app.store.dispatch(insertBlankPage());
    await app.store.dispatch(saveOpenProject());

    expect(getSummaries(await app.restart())).toMatchObject([{ pageCount: 6 }]);
  });

  test('keeps its settings', async () => {
    const { store } = await launchFromFixture(fileName);

    expect(selectSettings(store.getState()).defaultExportFormat).toBe('jpeg');
  });
});
