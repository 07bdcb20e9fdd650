import {
  createDrawingLayer,
  createImageLayer,
  createTestProject,
} from '../../../test/support/builders';
import {
  createPhotoBytes,
  createTestRenderer,
  readPixels,
  renderLayers,
} from '../../../test/support/rendering';
import { drawStroke, encodePage, getLayerBounds, renderImage } from '..';
import { createPage } from '../../document/factories';
import { convertToLayerSpace } from '../../document/geometry';

const RED = '#FF0000';
const BRUSH = { tool: 'brush', color: RED, size: 40, opacity: 1, points: [-100, 0, 100, 0] };
const ERASER = { tool: 'eraser', size: 60, points: [0, -100, 0, 100] };

test('an erased gap moves with its drawing and shows the photo in a JPEG', async () => {
  const photos = { 'assets/photo.jpg': createPhotoBytes({ colors: [['#00FF00']] }) };
  const resources = createTestRenderer({ photos }).getResources(createTestProject());
  const layers = [
    createImageLayer({ w: 400, h: 400 }, { x: 200, y: 200 }),
    createDrawingLayer({ strokes: [BRUSH, ERASER] }, { x: 250, y: 120 }),
  ];

  const bytes = await encodePage(createPage({ layers }), resources, {
    width: 400,
    format: 'jpeg',
    isExport: true,
  });

  const pixels = readPixels(bytes);
  const getRoundedColor = (x, y) =>
    pixels.getChannels(x, y).map((value) => Math.round(value / 255));
  expect(getRoundedColor(250, 120)).toEqual([0, 1, 0, 1]);
  expect(getRoundedColor(180, 120)).toEqual([1, 0, 0, 1]);
});

test('a brush stroke covers an earlier eraser stroke', async () => {
  const layer = createDrawingLayer({ strokes: [ERASER, BRUSH] }, { x: 200, y: 200 });
  expect((await renderLayers([layer])).getColor(200, 200)).toBe(RED);
});

test('one point on a transformed layer is a dot at its page position, at 3×', async () => {
  const transform = { x: 250, y: 90, scale: 2, rotation: 40 };
  const { x, y } = convertToLayerSpace({ x: 100, y: 300 }, transform);
  const strokes = [{ ...BRUSH, size: 10, points: [x, y] }];

  const pixels = await renderLayers([createDrawingLayer({ strokes }, transform)], { width: 1200 });

  const { left, top, right, bottom } = pixels.findColor(RED);
  for (const radius of [300 - left, 900 - top, right - 300, bottom - 900]) {
    expect([29, 30]).toContain(radius);
  }
});

test('a translucent stroke does not darken where it crosses itself', async () => {
  const points = [100, 200, 300, 200, 300, 200, 200, 100, 200, 100, 200, 300];
  const layer = createDrawingLayer({ strokes: [{ ...BRUSH, opacity: 0.5, points }] });
  expect((await renderLayers([layer])).getColor(200, 200)).toMatch(/^#FF(7F7F|8080)$/);
});

test('a live stroke has the same pixels as the saved stroke', async () => {
  const stroke = { ...BRUSH, opacity: 0.6, points: [40, 40, 200, 90, 120, 300, 350, 320] };
  const live = readPixels(
    renderImage({ width: 400, height: 400 }, (canvas) => drawStroke(canvas, stroke)),
  );
  const saved = await renderLayers([createDrawingLayer({ strokes: [stroke] })], {
    isTransparent: true,
  });
  expect(live.getColor(40, 40)).toBe('#FF000099');
  expect(Buffer.compare(live.data, saved.data)).toBe(0);
});

test('the bounds enclose the brush strokes only', () => {
  const bounds = getLayerBounds(createDrawingLayer({ strokes: [BRUSH, ERASER] }));
  expect(bounds).toEqual({ x: -120, y: -20, width: 240, height: 40 });
});

test('a stroke of 300,000 points is measured', () => {
  const points = Array.from({ length: 600_000 }, (_, index) => index % 101);
  const layer = createDrawingLayer({ strokes: [{ ...BRUSH, points }] });
  expect(getLayerBounds(layer)).toEqual({ x: -20, y: -20, width: 140, height: 140 });
});
