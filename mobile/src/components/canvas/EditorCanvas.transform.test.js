import { createShapeLayer, createTextLayer } from '../../../test/support/builders';
import {
  advanceFrames,
  createFingers,
  performDrag,
  performPinch,
  readFrameColor,
  renderCanvas,
  startDrag,
} from '../../../test/support/canvas';
import { editUndone } from '../../store/editorSlice';

jest.useFakeTimers();

const RED = '#FF0000';
const BLUE = '#0000FF';

// 100×100, from 50 to 150 on both axes.
const createSquare = (fields) =>
  createShapeLayer({ fill: RED }, { id: 'square', x: 100, y: 100, ...fields });

const renderSelectedSquare = (fields) =>
  renderCanvas({ layers: [createSquare(fields)], selectedLayerIds: ['square'] });

describe('a drag', () => {
  test('moves the layer by exactly the distance of the finger', async () => {
    const canvas = await renderSelectedSquare();

    await performDrag([90, 90], [150, 100], [277, 113]);

    expect(canvas.getLayers()).toMatchObject([{ x: 287, y: 123 }]);
  });

  test('is one undo step', async () => {
    const canvas = await renderSelectedSquare();
    await performDrag([100, 100], [150, 120], [280, 120]);

    await canvas.dispatchAction(editUndone());

    expect(canvas.getLayers()).toMatchObject([{ x: 100, y: 100 }]);
  });

  test('selects and moves a layer that was not selected', async () => {
    const canvas = await renderCanvas({ layers: [createSquare()] });

    await performDrag([100, 100], [120, 100], [280, 120]);

    expect(canvas.getLayers()).toMatchObject([{ x: 280, y: 120 }]);
    expect(canvas.getSelectedLayerIds()).toEqual(['square']);
  });

  test('that ends before the JS thread runs still moves the layer', async () => {
    const canvas = await renderCanvas({ layers: [createSquare()] });
    const fingers = createFingers();

    fingers.pressAt([100, 100]);
    fingers.moveTo([280, 120]);
    fingers.liftAll();
    await advanceFrames();

    expect(canvas.getLayers()).toMatchObject([{ x: 280, y: 120 }]);
  });

  test('draws the layer at the finger, under the layers above it', async () => {
    const cover = createShapeLayer({ fill: BLUE, w: 20, h: 20 }, { x: 300, y: 300 });
    await renderCanvas({ layers: [createSquare(), cover], selectedLayerIds: ['square'] });

    await startDrag([100, 100], [300, 300]);

    expect(readFrameColor([100, 100])).toBe('#FFFFFF');
    expect(readFrameColor([270, 270])).toBe(RED);
    expect(readFrameColor([295, 295])).toBe(BLUE);
  });

  test('that the system cancels restores the layer', async () => {
    await renderSelectedSquare();
    const fingers = await startDrag([100, 100], [280, 280]);

    fingers.cancelAll();
    await advanceFrames();

    expect(readFrameColor([100, 100])).toBe(RED);
  });

  test('leaves a locked layer in position', async () => {
    const canvas = await renderSelectedSquare({ locked: true });

    await performDrag([100, 100], [120, 100], [280, 120]);

    expect(canvas.getLayers()).toMatchObject([{ x: 100, y: 100 }]);
  });

  test('snaps to the page center with one haptic', async () => {
    const canvas = await renderSelectedSquare();

    await performDrag([100, 100], [196, 203], [198, 202]);

    expect(canvas.getLayers()).toMatchObject([{ x: 200, y: 200 }]);
    expect(canvas.device.haptics.triggerLightImpact).toHaveBeenCalledTimes(1);
  });
});

describe('a handle', () => {
  test('at a corner scales from the opposite corner', async () => {
    const canvas = await renderSelectedSquare();

    await performDrag([150, 150], [250, 250]);

    expect(canvas.getLayers()).toMatchObject([{ x: 150, y: 150, scale: 2 }]);
  });

  test('at a corner stops at the minimum scale', async () => {
    const canvas = await renderSelectedSquare();

    await performDrag([150, 150], [0, 0]);

    expect(canvas.getLayers()).toMatchObject([{ scale: 0.05 }]);
  });

  test.each([
    [30, [50, 186.6]],
    [45, [32, 173]],
  ])('below the layer rotates it to %d degrees', async (rotation, end) => {
    const canvas = await renderSelectedSquare();

    await performDrag([100, 188], end);

    expect(canvas.getLayers()).toMatchObject([{ x: 100, y: 100, rotation }]);
  });

  test('for rotation is above a layer at the bottom of the screen', async () => {
    const canvas = await renderSelectedSquare({ y: 350 });

    await performDrag([100, 262], [188, 350]);

    expect(canvas.getLayers()).toMatchObject([{ rotation: 90 }]);
  });

  test("on a side sets a shape's width", async () => {
    const canvas = await renderSelectedSquare();

    await performDrag([150, 100], [180, 100], [210, 130]);

    expect(canvas.getLayers()).toMatchObject([{ x: 130, y: 100, props: { w: 160, h: 100 } }]);
  });

  test('on a side previews the new size', async () => {
    await renderSelectedSquare();

    await startDrag([150, 100], [250, 100]);

    expect(readFrameColor([220, 100])).toBe(RED);
  });

  test("on a side sets a text's wrap width", async () => {
    const text = createTextLayer({ size: 40, boxWidth: 200 }, { id: 'text', x: 200, y: 200 });
    const canvas = await renderCanvas({ layers: [text], selectedLayerIds: ['text'] });

    await performDrag([300, 200], [360, 200]);

    expect(canvas.getLayers()).toMatchObject([{ x: 230, scale: 1, props: { boxWidth: 260 } }]);
  });
});

describe('two fingers', () => {
  test('scale and rotate the selected layer', async () => {
    const canvas = await renderSelectedSquare();

    await performPinch({ center: [100, 100], scale: 2, degrees: 45 });

    expect(canvas.getLayers()).toMatchObject([{ x: 100, y: 100, scale: 2, rotation: 45 }]);
  });

  test('transform several layers together', async () => {
    const layers = [createSquare({ y: 200 }), createSquare({ id: 'second', x: 300, y: 200 })];
    const canvas = await renderCanvas({ layers, selectedLayerIds: ['square', 'second'] });

    await performPinch({ center: [200, 200], scale: 0.5, degrees: 90 });

    expect(canvas.getLayers()).toMatchObject([
      { x: 200, y: 150, scale: 0.5, rotation: 90 },
      { x: 200, y: 250, scale: 0.5, rotation: 90 },
    ]);
  });
});

const brush = { tool: 'brush', color: BLUE, size: 10, opacity: 1 };

test.each([
  ['a move', { selectedLayerIds: ['square'] }, [100, 100]],
  ['a move of an unselected layer', {}, [100, 100]],
  ['a corner drag', { selectedLayerIds: ['square'] }, [150, 150]],
  ['a side drag', { selectedLayerIds: ['square'] }, [150, 100]],
  ['a rotation', { selectedLayerIds: ['square'] }, [100, 188]],
  ['a stroke', { mode: 'draw', brush }, [100, 100]],
])('%s causes no React commit and no action until it ends', async (description, props, start) => {
  const { store, onReactCommit } = await renderCanvas({ layers: [createSquare()], ...props });
  const onAction = jest.fn();
  store.subscribe(onAction);
  onReactCommit.mockClear();

  const fingers = await startDrag(start, [220, 220], [250, 240], [280, 280]);
  expect(onReactCommit).not.toHaveBeenCalled();
  expect(onAction).not.toHaveBeenCalled();

  fingers.liftAll();
  await advanceFrames();
  expect(onAction).toHaveBeenCalledTimes(1);
});
