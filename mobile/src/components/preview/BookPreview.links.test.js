import { screen } from '@testing-library/react-native';

import { createShapeLayer, createTextLayer } from '../../../test/support/builders';
import {
  LANDSCAPE_AREA,
  PAGE_CENTER,
  performTap,
  readPositionLabel,
  renderPreview,
} from '../../../test/support/preview';

jest.useFakeTimers();

const URL_LINK = { type: 'url', url: 'https://example.com/' };

/** Shows a cover with one 200×20 bar at its center, which is 125 points long on screen. */
function renderCoverWithBar(layerFields, options) {
  const layer = createShapeLayer({ w: 200, h: 20 }, { x: 200, y: 200, ...layerFields });
  return renderPreview({ cover: { layers: [layer] }, ...options });
}

test('a tap on a web link opens its address', async () => {
  const { device } = await renderCoverWithBar({ link: URL_LINK });

  await performTap(PAGE_CENTER);

  expect(device.links.openUrl).toHaveBeenCalledWith(URL_LINK.url);
});

test('a link that no app can open shows a message', async () => {
  const { device } = await renderCoverWithBar({ link: URL_LINK });
  device.links.openUrl.mockRejectedValue(new Error('No handler'));

  await performTap(PAGE_CENTER);

  expect(screen.getByText('Couldn’t open this link')).toBeTruthy();
});

test('a tap on a page link turns to that page', async () => {
  await renderCoverWithBar({ link: { type: 'page', pageId: 'page-9' } }, { pageCount: 12 });

  await performTap(PAGE_CENTER);

  expect(readPositionLabel()).toBe('9 of 11');
});

test('a page link in landscape turns to the spread with that page', async () => {
  const link = { type: 'page', pageId: 'page-4' };
  await renderCoverWithBar({ link }, { pageCount: 6, area: LANDSCAPE_AREA });

  await performTap({ x: 265, y: 150 });

  expect(readPositionLabel()).toBe('3–4 of 5');
});

test.each([
  [35, 1],
  [-35, 0],
])('a tap at offset 35,%i on a link rotated by 45° opens it %i times', async (offsetY, count) => {
  const { device } = await renderCoverWithBar({ link: URL_LINK, rotation: 45 });

  await performTap({ x: PAGE_CENTER.x + 35, y: PAGE_CENTER.y + offsetY });

  expect(device.links.openUrl).toHaveBeenCalledTimes(count);
});

test('a link at the edge of the page takes the tap instead of turning', async () => {
  await renderCoverWithBar({ link: URL_LINK, x: 300 });

  await performTap({ x: 260, y: 300 });

  expect(readPositionLabel()).toBe('Cover');
});

test.each([
  ['a hidden layer', { link: URL_LINK, visible: false }],
  ['a link to a deleted page', { link: { type: 'page', pageId: 'deleted' } }],
])('%s offers no link', async (description, layerFields) => {
  await renderCoverWithBar(layerFields);

  expect(screen.queryByRole('link')).toBeNull();
});

test('a tap on a layer with a note shows the note', async () => {
  await renderCoverWithBar({ note: 'Lisbon' });

  await performTap(PAGE_CENTER);

  expect(screen.getByText('Lisbon')).toBeTruthy();
});

test('a small layer takes the tap from a larger one whose box spans it', async () => {
  const layers = [
    createShapeLayer({ w: 40, h: 40 }, { x: 200, y: 200, note: 'The sun' }),
    createShapeLayer({ shape: 'triangle', w: 240, h: 240 }, { x: 290, y: 290, note: 'A hill' }),
  ];
  await renderPreview({ cover: { layers } });

  await performTap(PAGE_CENTER);

  expect(screen.getByText('The sun')).toBeTruthy();
});

test('a link names its target to screen readers', async () => {
  await renderCoverWithBar({ link: URL_LINK });

  expect(screen.getByRole('link', { name: 'Rectangle: Go to example.com' })).toBeTruthy();
});

test('the text of the page is available to screen readers', async () => {
  await renderPreview({ cover: { layers: [createTextLayer({ text: 'Summer' })] } });

  expect(screen.getByRole('img', { name: 'Summer' })).toBeTruthy();
});
