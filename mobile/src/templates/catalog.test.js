import bundledFonts from '../../../catalogs/bundled-fonts.json';
import { createTestRenderer } from '../../test/support/rendering';
import { listTextErrors } from '../../test/support/textCoverage';
import { DECORATIONS } from '../constants/decorations';
import { PAPERS } from '../constants/papers';
import { createProject } from '../document/factories';
import { pageSchema } from '../document/projectSchema';
import { loadStickerCategory } from '../generated/stickers';
import { loadFonts } from '../rendering';
import { findFittingFontSize } from '../rendering/text/fitText';
import { createCoverTemplate, DEFAULT_PHOTO_BOOK_TITLE } from './buildPhotoBook';
import { buildTemplate, countFrames } from './buildTemplate';
import templates from './catalog';
import { listTemplates } from './index';
import themes from './themes';

const renderer = createTestRenderer();
const themeCovers = themes.map((theme) =>
  createCoverTemplate(theme, { title: DEFAULT_PHOTO_BOOK_TITLE }),
);

async function loadTemplate(template) {
  const { project, pages } = buildTemplate(template);
  const resources = renderer.getResources(project);
  const layers = pages.flatMap((page) => page.layers);
  await loadFonts(layers, resources);
  return { pages, layers, resources };
}

function isKnownSticker(stickerId) {
  const [categoryId, name] = stickerId.split('/');
  return stickerId in DECORATIONS || name in loadStickerCategory(categoryId);
}

test.each([
  ['poster', 14],
  ['scrapbook', 10],
  ['book', 6],
])('the %s type has at least %i templates', (type, minCount) => {
  expect(listTemplates(type).length).toBeGreaterThanOrEqual(minCount);
});

test('template ids are unique', () => {
  expect(new Set(templates.map(({ id }) => id)).size).toBe(templates.length);
});

test('listTextErrors reports clipped and overlapped text', async () => {
  const elements = [
    { text: 'Edge', box: [-30, 40, 300, 90], size: 72 },
    { text: 'Lower', box: [50, 200, 300, 90], size: 72 },
    { text: 'Upper', box: [50, 220, 300, 90], size: 72 },
  ];
  const { pages, resources } = await loadTemplate({
    width: 400,
    height: 400,
    pages: [{ background: '#FFFFFF', elements }],
  });

  expect(listTextErrors(pages[0], resources)).toEqual(['Clipped: Edge', 'Overlapped: Lower']);
});

describe.each([...templates, ...themeCovers])('$id', (template) => {
  const elements = template.pages.flatMap((page) => page.elements);

  test('passes the schema', () => {
    const { project, pages } = buildTemplate(template);

    expect(createProject(project)).toMatchObject(project);
    expect(pageSchema.array().parse(pages)).toEqual(pages);
  });

  test('has a frame', () => {
    expect(countFrames(template.pages)).toBeGreaterThan(0);
  });

  test('uses bundled fonts only', () => {
    for (const { fontFamily, fontVariant } of elements.filter((element) => element.text)) {
      expect(bundledFonts[fontFamily]).toContain(fontVariant);
    }
  });

  test('uses existing stickers and papers', async () => {
    const { pages, layers } = await loadTemplate(template);
    const stickerIds = layers.flatMap(({ props }) => props.stickerId ?? []);
    const paperIds = pages.flatMap(({ background }) => background.paperId ?? []);

    expect(stickerIds.filter((stickerId) => !isKnownSticker(stickerId))).toEqual([]);
    expect(paperIds.filter((paperId) => !PAPERS[paperId])).toEqual([]);
  });

  test('fits each text in its box', async () => {
    const { layers, resources } = await loadTemplate(template);

    const overflowingElements = elements.filter(
      ({ text, size, box: [, , , height] }, index) =>
        text && findFittingFontSize(layers[index], height, resources) < size,
    );

    expect(overflowingElements).toEqual([]);
  });

  test('renders no clipped or overlapped text', async () => {
    const { pages, resources } = await loadTemplate(template);

    expect(pages.flatMap((page) => listTextErrors(page, resources))).toEqual([]);
  });
});
