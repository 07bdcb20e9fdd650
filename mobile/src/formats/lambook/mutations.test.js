import * as fc from 'fast-check';
import JSZip from 'jszip';

import {
  createBookFiles,
  createZip,
  exportBytes,
  importBytes,
  listAppFiles,
  readFixtureBook,
  readNormalizedBook,
} from '../../../test/support/lambook';
import { readPixels } from '../../../test/support/rendering';
import { createTestApp } from '../../../test/support/testApp';

const REPLACEMENTS = [
  undefined,
  null,
  true,
  0,
  -1,
  0.5,
  1e6,
  1e300,
  '',
  '__proto__',
  [],
  [null],
  {},
];

/** Resolves to the summary, or to null after checking that the refusal was clean. */
async function importOrRefuse(app, bytes) {
  try {
    return await importBytes(app, bytes);
  } catch (error) {
    if (error.title !== 'Not a valid book file') throw error;
    expect(listAppFiles(app)).toEqual([]);
    return null;
  }
}

function listKeyPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map((keyPath) => [key, ...keyPath]),
  ]);
}

function replaceValue(json, keyPath, replacement) {
  const root = JSON.parse(json);
  const parent = keyPath.slice(0, -1).reduce((value, key) => value[key], root);
  parent[keyPath.at(-1)] = replacement;
  return JSON.stringify(root);
}

test.each(['STORE', 'DEFLATE'])(
  'a %s archive with a changed byte gives the same project or is refused',
  async (compression) => {
    const bytes = await createZip(createBookFiles(), { compression });
    const referenceApp = await createTestApp();
    const reference = await importBytes(referenceApp, bytes);
    const expected = await readNormalizedBook(referenceApp, reference.id);

    const property = fc.asyncProperty(
      fc.nat(bytes.length - 1),
      fc.nat(255),
      async (index, byte) => {
        const app = await createTestApp();
        const summary = await importOrRefuse(app, bytes.with(index, byte));
        if (summary) expect(await readNormalizedBook(app, summary.id)).toEqual(expected);
      },
    );
    await fc.assert(property, { numRuns: 200, unbiased: true });
  },
);

test('a project.json with a changed value imports and renders, or is refused', async () => {
  const zip = await JSZip.loadAsync(readFixtureBook());
  const json = await zip.file('project.json').async('string');

  const property = fc.asyncProperty(
    fc.constantFrom(...listKeyPaths(JSON.parse(json))),
    fc.constantFrom(...REPLACEMENTS),
    async (keyPath, replacement) => {
      const app = await createTestApp();
      zip.file('project.json', replaceValue(json, keyPath, replacement));
      const summary = await importOrRefuse(app, await zip.generateAsync({ type: 'uint8array' }));
      if (!summary) return;

      const pageIndex = keyPath[0] === 'pages' ? Number(keyPath[1]) : 0;
      const bytes = await exportBytes(app, summary.id, { format: 'jpeg', pageIndex });
      expect(readPixels(bytes).width).toBe(summary.width);
    },
  );
  await fc.assert(property, { numRuns: 100, unbiased: true });
});
