import { colord } from 'colord';

import { renderLayers } from '../../../test/support/rendering';
import { PAPERS } from '../../constants/papers';

function renderPaper(paperId, color, options = { width: 160 }) {
  return renderLayers([], { background: { type: 'paper', paperId, color }, ...options });
}

const listChannelValues = ({ data }, channel) => data.filter((_, index) => index % 4 === channel);

describe.each(Object.keys(PAPERS))('%s paper', (paperId) => {
  test.each([PAPERS[paperId].color, '#FFFFFF', '#000000'])('has a pattern in %s', async (color) => {
    const redValues = listChannelValues(await renderPaper(paperId, color), 0);

    expect(new Set(redValues).size).toBeGreaterThan(3);
  });
});

test('a translucent color gives an opaque page, with no seam between tiles', async () => {
  const pixels = await renderPaper('kraft', '#FF000040', { width: 317, project: { height: 713 } });

  expect(new Set(listChannelValues(pixels, 3))).toEqual(new Set([255]));
});

test('paper takes its hue from the color', async () => {
  const pixels = await renderPaper('linen', '#2E9E5B');

  expect(Math.abs(colord(pixels.getColor(80, 80)).hue() - colord('#2E9E5B').hue())).toBeLessThan(8);
});

test.each([1, 2])('a dot is at the same page position and sharp at scale %i', async (scale) => {
  const project = { width: 1080, height: 1080 };
  const pixels = await renderPaper('dots', '#FFFFFF', { project, width: 1080 * scale });
  const getRed = (x) => pixels.getChannels(x * scale, 1026 * scale)[0];

  expect(getRed(1026)).toBeLessThan(200);
  expect(getRed(1029)).toBeGreaterThan(235);
});

test('a paper is the same on every render', async () => {
  const [first, second] = [
    await renderPaper('cork', '#C4935A'),
    await renderPaper('cork', '#C4935A'),
  ];

  expect(first.data.join()).toBe(second.data.join());
});

test('an unknown paper is its plain color', async () => {
  expect((await renderPaper('constructor', '#FF0000')).findColor('#FF0000').count).toBe(160 * 160);
});
