import { createTestProject } from '../../../test/support/builders';
import { createFileLayer, createProjectJson } from '../../../test/support/lambook';
import { createPage } from '../../document/factories';
import { formatProjectJson, parseProjectJson } from './projectJson';

const createFileText = (fields, text = 'Hi') => createFileLayer('text', { text }, fields);
const createFilePages = (length) =>
  Array.from({ length }, (_, index) => ({ id: `page-${index}`, index }));
const parseFields = (fields) => parseProjectJson(JSON.stringify(createProjectJson(fields)));

test.each([
  [
    'It was made with a newer version of Snipfold. Update the app, then try again.',
    { formatVersion: 2 },
  ],
  ['Its “formatVersion” is missing or unknown.', { formatVersion: '1' }],
  ['It has no pages.', { pages: [] }],
  ['It has 201 pages, and the limit for a book is 200.', { pages: createFilePages(201) }],
  [
    'It has 2 pages, and the limit for a poster is 1.',
    { project: { type: 'poster' }, pages: createFilePages(2) },
  ],
  ['Page 1 has 101 layers, and the limit is 100.', { layers: Array(101).fill(createFileText()) }],
  [
    'Page 1, layer 1: “text” is over the limit of 2,000 characters.',
    { layers: [createFileText({}, 'a'.repeat(2001))] },
  ],
  ['Page 1, layer 1: “scale” must be at least 0.05.', { layers: [createFileText({ scale: 0 })] }],
  [
    'Page 1, layer 1: “url” isn’t a web or email address.',
    { layers: [createFileText({ link: { type: 'url', url: 'javascript:alert(1)' } })] },
  ],
  ['The project: “width” is over the limit of 4,000.', { project: { width: 4001 } }],
  ['The project: “title” is missing.', { project: { title: undefined } }],
])('parseProjectJson reports: %s', (description, fields) => {
  expect(() => parseFields(fields)).toThrow(expect.objectContaining({ description }));
});

test('parseProjectJson reports malformed JSON', () => {
  expect(() => parseProjectJson('{"formatVersion": 1,')).toThrow('project.json is not valid JSON');
});

test.each(['2027-01-08 10:00:00Z', '2027-01-08T15:30:00+0530', '2027-01-08T05:00-05:00'])(
  'parseProjectJson converts %s to UTC',
  (createdAt) => {
    expect(parseFields({ project: { createdAt } }).project.createdAt).toBe(
      '2027-01-08T10:00:00.000Z',
    );
  },
);

test('parseProjectJson makes the title one line', () => {
  expect(parseFields({ project: { title: 'Two\r\nlines\0' } }).project.title).toBe('Two lines');
});

test('parseProjectJson accepts 200 pages', () => {
  expect(parseFields({ pages: createFilePages(200) }).pages).toHaveLength(200);
});

test('formatProjectJson numbers the pages and marks the cover', () => {
  const project = createTestProject({ type: 'book' });

  const file = JSON.parse(formatProjectJson({ project, pages: [createPage(), createPage()] }));

  expect(file.pages).toMatchObject([
    { projectId: project.id, index: 0, isCover: true },
    { projectId: project.id, index: 1, isCover: false },
  ]);
});

test('formatProjectJson leaves out the fields of this device', () => {
  const project = createTestProject();
  const summary = { ...project, share: { webLink: 'https://example.com/v/a' }, lastOpenedAt: '' };

  const file = JSON.parse(formatProjectJson({ project: summary, pages: [createPage()] }));

  expect(file.project).toEqual(project);
});
