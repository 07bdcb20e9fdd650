import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { MAX_LAYERS_PER_PAGE, MAX_PAGES_PER_BOOK } from '../../constants/limits';
import { pageSchema, projectSchema } from '../../document/projectSchema';
import { FORMAT_VERSION } from './constants';
import { createInvalidBookError } from './errors';

const CONTROL_CHARACTERS_PATTERN = /[\x00-\x1f\x7f]+/g;

// Other programs write ISO 8601 in many forms. `toJSON` gives UTC, or null for an invalid date.
const fileDateSchema = z
  .string()
  .transform((text) => parseISO(text).toJSON())
  .pipe(z.iso.datetime());

const fileProjectSchema = projectSchema.extend({
  title: z
    .string()
    .transform((text) => text.replace(CONTROL_CHARACTERS_PATTERN, ' '))
    .pipe(projectSchema.shape.title),
  createdAt: fileDateSchema,
  updatedAt: fileDateSchema,
});

const filePageSchema = pageSchema.extend({ index: z.int().min(0) });

/** The schemas drop the fields that belong to this device, such as `share`. */
export function formatProjectJson({ project, pages }) {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    project: projectSchema.parse(project),
    pages: pages.map((page, index) => ({
      id: page.id,
      projectId: project.id,
      index,
      isCover: project.type === 'book' && index === 0,
      ...pageSchema.parse(page),
    })),
  });
}

function describeIssue({ code, origin, minimum, maximum, inclusive, input, path }) {
  const unit = origin === 'string' ? ' characters' : '';
  if (code === 'too_big') return `is over the limit of ${maximum.toLocaleString('en-US')}${unit}`;
  if (code === 'too_small' && origin === 'string') return 'is empty';
  if (code === 'too_small') return `must be ${inclusive ? 'at least' : 'more than'} ${minimum}`;
  if (input === undefined) return 'is missing';
  if (path.at(-1) === 'url') return 'isn’t a web or email address';
  return 'has a value that isn’t allowed';
}

/** @param {string} location Names `value` in the error, such as `Page 3`. */
function parseValue(schema, value, location) {
  const { data, error } = schema.safeParse(value, { reportInput: true });
  if (!error) return data;

  const [issue] = error.issues;
  const [firstKey, layerIndex] = issue.path;
  const layer = firstKey === 'layers' && layerIndex >= 0 ? `, layer ${layerIndex + 1}` : '';
  const field = issue.path.findLast((key) => typeof key === 'string');
  const subject = field ? `${location}${layer}: “${field}”` : location;
  throw createInvalidBookError(
    `${location} is invalid at path=${issue.path.join('.')}: ${issue.message}`,
    `${subject} ${describeIssue(issue)}.`,
  );
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    const description = 'Its project.json is damaged: it isn’t valid JSON.';
    throw createInvalidBookError('project.json is not valid JSON', description, error);
  }
}

function checkFormatVersion(formatVersion) {
  if (formatVersion === FORMAT_VERSION) return;
  throw createInvalidBookError(
    `Unsupported formatVersion=${JSON.stringify(formatVersion)}`,
    Number.isInteger(formatVersion) && formatVersion > FORMAT_VERSION
      ? 'It was made with a newer version of Snipfold. Update the app, then try again.'
      : 'Its “formatVersion” is missing or unknown.',
  );
}

function checkPageCount(pages, { type }) {
  if (!Array.isArray(pages) || pages.length === 0) {
    throw createInvalidBookError('pages is not a non-empty array', 'It has no pages.');
  }
  const maxPageCount = type === 'book' ? MAX_PAGES_PER_BOOK : 1;
  if (pages.length > maxPageCount) {
    throw createInvalidBookError(
      `pageCount=${pages.length} exceeds ${maxPageCount} for type=${type}`,
      `It has ${pages.length} pages, and the limit for a ${type} is ${maxPageCount}.`,
    );
  }
}

function parsePage(page, pageIndex) {
  const location = `Page ${pageIndex + 1}`;
  // The schema would validate every layer before it counted them.
  if (Array.isArray(page?.layers) && page.layers.length > MAX_LAYERS_PER_PAGE) {
    throw createInvalidBookError(
      `layerCount=${page.layers.length} of pages[${pageIndex}] exceeds ${MAX_LAYERS_PER_PAGE}`,
      `${location} has ${page.layers.length} layers, and the limit is ${MAX_LAYERS_PER_PAGE}.`,
    );
  }
  return parseValue(filePageSchema, page, location);
}

/** Returns a valid `{ project, pages }` with the file's own ids, and the pages in `index` order. */
export function parseProjectJson(text) {
  const file = parseJson(text);
  checkFormatVersion(file?.formatVersion);
  const project = parseValue(fileProjectSchema, file.project, 'The project');
  checkPageCount(file.pages, project);
  const pages = file.pages
    .map(parsePage)
    .sort((first, second) => first.index - second.index)
    .map(({ index, ...page }) => page);
  return { project, pages };
}
