import { screen } from '@testing-library/react-native';

import {
  createDrawingLayer,
  createImageLayer,
  createShapeLayer,
  createTextLayer,
} from '../../../test/support/builders';
import {
  performDrag,
  performTap,
  readFrameColor,
  renderCanvas,
  startDrag,
} from '../../../test/support/canvas';

jest.useFakeTimers();

const createSquare = (id, fields) =>
  createShapeLayer({ fill: '#3366CC' }, { id, x: 200, y: 200, ...fields });

describe('a tap', () => {
  test('selects the topmost layer', async () => {
    const canvas = await renderCanvas({ layers: [createSquare('bottom'), createSquare('top')] });

    await performTap([200, 200]);

    expect(canvas.getSelectedLayerIds()).toEqual(['top']);
  });

  test.each([
    ['a locked layer', createSquare('top', { locked: true })],
    ['a hidden layer', createSquare('top', { visible: false })],
    [
      'the empty part of a drawing',
      createDrawingLayer({ strokes: [{ tool: 'brush', size: 4, points: [0, 300, 300, 0] }] }),
    ],
  ])('passes through %s', async (description, topLayer) => {
    const canvas = await renderCanvas({ layers: [createSquare('bottom'), topLayer] });

    await performTap([200, 200]);

    expect(canvas.getSelectedLayerIds()).toEqual(['bottom']);
  });

  test('on the background clears the selection', async () => {
    const canvas = await renderCanvas({ layers: [createSquare('top')], selectedLayerIds: ['top'] });

    await performTap([20, 20]);

    expect(canvas.getSelectedLayerIds()).toEqual([]);
  });

  test('toggles a layer in multi-select mode', async () => {
    const layers = [createSquare('left', { x: 100 }), createSquare('right', { x: 300 })];
    const canvas = await renderCanvas({ layers, selectedLayerIds: ['left'], mode: 'multiSelect' });

    await performTap([300, 200]);
    expect(canvas.getSelectedLayerIds()).toEqual(['left', 'right']);

    await performTap([100, 200]);
    expect(canvas.getSelectedLayerIds()).toEqual(['right']);
  });

  test('that is repeated reports one double tap', async () => {
    const canvas = await renderCanvas({ layers: [createSquare('top')] });

    await performTap([200, 200]);
    await performTap([200, 200]);

    expect(canvas.onLayerDoubleTap.mock.calls).toMatchObject([[{ id: 'top' }]]);
  });

  test('on an empty frame asks for a photo', async () => {
    const frame = createImageLayer({ path: null }, { id: 'frame', x: 200, y: 200 });
    const canvas = await renderCanvas({ layers: [frame] });

    await performTap([200, 200]);

    expect(canvas.onEmptyFrameTap.mock.calls).toMatchObject([[{ id: 'frame' }]]);
  });
});

describe('the eyedropper', () => {
  const content = { layers: [createSquare('top')], selectedLayerIds: ['top'], mode: 'eyedropper' };

  test('picks the color where the finger lifts', async () => {
    const canvas = await renderCanvas(content);

    await performDrag([20, 20], [200, 200]);

    expect(canvas.onColorPicked.mock.calls).toEqual([['#3366CC']]);
  });

  test('picks the nearest page color when the finger lifts beside the page', async () => {
    const canvas = await renderCanvas(content);

    await performDrag([200, 200], [-10, 200]);

    expect(canvas.onColorPicked.mock.calls).toEqual([['#FFFFFF']]);
  });

  test('magnifies the touched area above the finger', async () => {
    await renderCanvas(content);

    await startDrag([20, 20], [200, 180]);

    expect(readFrameColor([215, 96])).toBe('#3366CC');
  });
});

test('only the text whose font is missing has the "Font unavailable" badge', async () => {
  await renderCanvas({ layers: [createTextLayer({ fontFamily: 'Unknown' }), createTextLayer()] });

  expect(await screen.findAllByText('Font unavailable')).toHaveLength(1);
});
