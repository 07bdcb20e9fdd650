import { createDrawingLayer, createShapeLayer } from '../../../test/support/builders';
import {
  advanceFrames,
  performDrag,
  performPinch,
  performTap,
  readFrameColor,
  readViewport,
  renderCanvas,
  startDrag,
} from '../../../test/support/canvas';
import { editUndone } from '../../store/editorSlice';
import { selectToast } from '../../store/toastSlice';

jest.useFakeTimers();

const RED = '#FF0000';
const GREEN = '#00FF00';
const WHITE = '#FFFFFF';
const brush = { tool: 'brush', color: RED, size: 20, opacity: 1 };
const eraser = { ...brush, tool: 'eraser', size: 60 };

test('a stroke shows under the finger before it ends', async () => {
  await renderCanvas({ mode: 'draw', brush });

  await startDrag([100, 100], [200, 100], [300, 200]);

  expect(readFrameColor([300, 200])).toBe(RED);
});

test('consecutive strokes go onto one layer', async () => {
  const canvas = await renderCanvas({ mode: 'draw', brush });

  await performDrag([100, 100], [300, 100]);
  await performDrag([100, 200], [300, 200]);

  expect(canvas.getLayers()).toMatchObject([{ props: { strokes: [brush, brush] } }]);
  expect([readFrameColor([200, 100]), readFrameColor([200, 200])]).toEqual([RED, RED]);
});

test('undo removes the last stroke only', async () => {
  const canvas = await renderCanvas({ mode: 'draw', brush });
  await performDrag([100, 100], [200, 100], [300, 100]);
  await performDrag([100, 200], [200, 200], [300, 200]);

  await canvas.dispatchAction(editUndone());

  expect([readFrameColor([200, 100]), readFrameColor([200, 200])]).toEqual([RED, WHITE]);
});

test('a tap draws a dot', async () => {
  await renderCanvas({ mode: 'draw', brush });

  await performTap([100, 100]);

  expect([readFrameColor([106, 100]), readFrameColor([114, 100])]).toEqual([RED, WHITE]);
});

test('a second finger turns the start of a stroke into a zoom', async () => {
  const canvas = await renderCanvas({ mode: 'draw', brush });
  const fingers = await startDrag([170, 200], [180, 200]);

  fingers.pressAt([220, 200]);
  fingers.moveTo([160, 200], [240, 200]);
  fingers.liftAll();
  await advanceFrames();

  expect(readViewport().scale).toBe(2);
  expect(canvas.getLayers()).toEqual([]);
});

test('ink lands under the finger on a moved, scaled and rotated drawing at zoom 3', async () => {
  const drawing = createDrawingLayer({}, { id: 'drawing', x: 100, y: 50, scale: 2, rotation: 90 });
  const canvas = await renderCanvas({
    layers: [drawing],
    selectedLayerIds: ['drawing'],
    mode: 'draw',
    brush,
  });
  await performPinch({ center: [200, 200], scale: 3 });

  await performDrag([180, 200], [220, 210]);

  expect(canvas.getLayers()[0].props.strokes).toMatchObject([
    { size: 10, points: [75, -40, 80, -60] },
  ]);
  expect(readFrameColor([220, 210])).toBe(RED);
});

test('a stroke that needs a 101st layer is refused with a message', async () => {
  const layers = Array.from({ length: 100 }, () => createShapeLayer({ w: 1, h: 1 }));
  const canvas = await renderCanvas({ layers, mode: 'draw', brush });

  await performDrag([100, 200], [300, 200]);

  expect(selectToast(canvas.store.getState()).title).toBe('This page is full');
  expect(readFrameColor([200, 200])).toBe(WHITE);
});

describe('the eraser', () => {
  const layers = [
    createShapeLayer({ fill: GREEN, w: 400, h: 400 }, { x: 200, y: 200 }),
    createDrawingLayer({ strokes: [{ ...brush, points: [50, 100, 350, 100] }] }),
  ];

  test('uncovers the layer below while the finger moves', async () => {
    await renderCanvas({ layers, mode: 'draw', brush: eraser });

    await startDrag([150, 50], [150, 150]);

    expect([readFrameColor([150, 100]), readFrameColor([250, 100])]).toEqual([GREEN, RED]);
  });

  test('leaves a gap that moves with the drawing', async () => {
    const canvas = await renderCanvas({ layers, mode: 'draw', brush: eraser });
    await performDrag([150, 50], [150, 150]);
    await canvas.changeProps({ mode: 'select' });

    await performDrag([250, 100], [250, 300]);

    expect([readFrameColor([150, 300]), readFrameColor([250, 300])]).toEqual([GREEN, RED]);
    expect(readFrameColor([150, 100])).toBe(GREEN);
  });
});
