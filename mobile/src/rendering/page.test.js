import {
  createImageLayer,
  createShapeLayer,
  createTestProject,
  createTextLayer,
} from '../../test/support/builders';
import {
  createPhotoBytes,
  createTestRenderer,
  readPixels,
  renderLayers,
} from '../../test/support/rendering';
import { drawPage, listScreenRequests, renderImage } from '.';
import { createPage } from '../document/factories';

const [RED, GREEN, BLUE] = ['#FF0000', '#00FF00', '#0000FF'];
const photos = {
  'assets/photo.jpg': createPhotoBytes({ colors: [[RED, GREEN]] }),
  'assets/wide.png': createPhotoBytes({ width: 300, colors: [[RED, GREEN, BLUE]] }),
};

test('the screen shows the same pixels as the export', async () => {
  const renderer = createTestRenderer({ photos });
  const project = createTestProject({ showPageNumbers: true });
  const page = createPage({
    layers: [
      createImageLayer({ mask: 'heart', shadow: true }, { x: 100, y: 100, rotation: 20 }),
      createShapeLayer({ shape: 'star' }, { x: 300, y: 300, opacity: 0.5 }),
      createTextLayer({ curve: 0.2 }, { x: 200, y: 200 }),
    ],
  });
  const exported = await renderLayers(page.layers, { renderer, project, pageIndex: 3 });
  await renderer.photos.leasePhotos(project.id, listScreenRequests(page, project, 1)).loading;

  const image = renderImage(project, (canvas) =>
    drawPage(canvas, page, renderer.getResources(project), { pageIndex: 3 }),
  );

  expect(Buffer.compare(readPixels(image).data, exported.data)).toBe(0);
});

describe('background', () => {
  test("a page without its own has the project's color", async () => {
    expect((await renderLayers([], { project: { background: BLUE } })).getColor(0, 0)).toBe(BLUE);
  });

  test('a translucent color lies over white', async () => {
    const pixels = await renderLayers([], { background: { type: 'solid', color: '#FF000033' } });
    expect(pixels.getColor(0, 0)).toBe('#FFCCCC');
  });

  test.each([
    [0, [0, 200], [399, 200]],
    [90, [200, 0], [200, 399]],
    [135, [399, 0], [0, 399]],
  ])('a gradient at %d° runs from %j to %j', async (angle, start, end) => {
    const background = { type: 'gradient', color: RED, endColor: BLUE, angle };
    const pixels = await renderLayers([], { background });
    expect([pixels.getColor(...start), pixels.getColor(...end)]).toEqual([RED, BLUE]);
  });

  test('a photo covers the page from its center', async () => {
    const background = { type: 'photo', color: RED, path: 'assets/wide.png' };
    const pixels = await renderLayers([], { background, photos });
    expect([pixels.getColor(4, 0), pixels.getColor(395, 399)]).toEqual([GREEN, GREEN]);
  });
});

describe('page number', () => {
  const renderNumberedPage = (background, pageIndex) =>
    renderLayers([], { project: { background, showPageNumbers: true }, pageIndex, width: 1000 });

  test.each(['#000000', '#FFFFFF'])('is dark on a light label on %s', async (background) => {
    const pixels = await renderNumberedPage(background, 8);
    const digits = pixels.findColor('#1B1F24');
    expect(digits.count).toBeGreaterThan(30);
    expect(pixels.getChannels(digits.left - 4, digits.top)[0]).toBeGreaterThan(200);
  });

  test('is left off the cover', async () => {
    expect((await renderNumberedPage(BLUE, 0)).findColor(BLUE).count).toBe(1000 * 1000);
  });
});
