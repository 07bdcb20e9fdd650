// A released fixture never changes. A new field or value needs a new file in test/fixtures.
import fs from 'node:fs';
import path from 'node:path';

import JSZip from 'jszip';
import { z } from 'zod';

import {
  importBytes,
  listFixtureNames,
  normalizeBook,
  readFixtureBook,
  readNormalizedBook,
} from '../../../test/support/lambook';
import { createTestApp } from '../../../test/support/testApp';
import { pageSchema, projectSchema } from '../../document/projectSchema';

const FIXTURE_NAMES = listFixtureNames(/\.lambook$/);
const MANUAL_PATH = path.join(__dirname, '../../../../docs/file-format.md');
const FILE_SCHEMA = z.toJSONSchema(
  z.object({ project: projectSchema, pages: z.array(pageSchema) }),
  { unrepresentable: 'any' },
);

async function openFixture(fileName) {
  const zip = await JSZip.loadAsync(readFixtureBook(fileName));
  return {
    book: JSON.parse(await zip.file('project.json').async('string')),
    readAsset: (assetPath) => zip.file(assetPath).async('uint8array'),
  };
}

/** Compares the constant that tells the members of a union apart, such as a layer's `kind`. */
const matchesDiscriminator = (value, { properties }) =>
  Object.entries(properties).every(([key, field]) => !field.const || field.const === value[key]);

/**
 * Returns `{ id, name, isUsed }` for each field and enum value under a JSON Schema node. A field is
 * used when one of `values` gives it something other than its default.
 */
function listFeatures(schema, values, parentId) {
  const members = schema.anyOf ?? schema.oneOf;
  if (members) return members.flatMap((member) => listFeatures(member, values, parentId));
  if (schema.items) return listFeatures(schema.items, values.flat(), parentId);
  if (schema.enum) {
    return schema.enum.map((name) => ({
      id: `${name} as ${parentId}`,
      name,
      isUsed: values.includes(name),
    }));
  }

  return Object.entries(schema.properties ?? {}).flatMap(([name, field]) => {
    // Objects with the same keys, such as the five kinds of layer, share their ids.
    const id = `${name} in { ${Object.keys(schema.properties).join(', ')} }`;
    const fieldValues = values
      .filter((value) => value?.[name] !== undefined && matchesDiscriminator(value, schema))
      .map((value) => value[name]);
    const defaultJson = JSON.stringify(field.default);
    const isUsed = fieldValues.some((value) => JSON.stringify(value) !== defaultJson);
    return [{ id, name, isUsed }, ...listFeatures(field, fieldValues, id)];
  });
}

const listIds = (features) => features.map((feature) => feature.id);

test.each(FIXTURE_NAMES)('%s opens with every value', async (fileName) => {
  const app = await createTestApp();
  const { book, readAsset } = await openFixture(fileName);

  const { id } = await importBytes(app, readFixtureBook(fileName));

  expect(await readNormalizedBook(app, id)).toMatchObject(await normalizeBook(book, readAsset));
});

test('the fixtures use every field and enum value of the schema', async () => {
  const books = (await Promise.all(FIXTURE_NAMES.map(openFixture))).map(({ book }) => book);

  const features = listFeatures(FILE_SCHEMA, books);

  const usedIds = listIds(features.filter((feature) => feature.isUsed));
  expect(listIds(features).filter((id) => !usedIds.includes(id))).toEqual([]);
});

test('docs/file-format.md names every field and enum value of the schema', () => {
  const manual = fs.readFileSync(MANUAL_PATH, 'utf8');
  const documentedNames = manual.match(/`+[^`]+`+/g).flatMap((code) => code.split(/[^\w-]+/));

  const features = listFeatures(FILE_SCHEMA, []);

  expect(listIds(features.filter(({ name }) => !documentedNames.includes(name)))).toEqual([]);
});
