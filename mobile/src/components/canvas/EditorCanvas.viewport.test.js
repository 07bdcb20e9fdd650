import { fireEvent, screen } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';

import { createShapeLayer } from '../../../test/support/builders';
import {
  finishAnimations,
  performDrag,
  performPinch,
  readFrameColor,
  readViewport,
  renderCanvas,
  startDrag,
} from '../../../test/support/canvas';

jest.useFakeTimers();

const FIT_VIEWPORT = { x: 16, y: 16, scale: 1 };

test('a pinch zooms around the fingers', async () => {
  await renderCanvas();

  await performPinch({ center: [100, 150], scale: 3 });

  expect(readViewport()).toEqual({ x: -184, y: -284, scale: 3 });
});

test('a pinch zooms out to a quarter of the fitted size, with the page centered', async () => {
  await renderCanvas();

  await performPinch({ center: [100, 150], scale: 0.1 });

  expect(readViewport()).toEqual({ x: 166, y: 166, scale: 0.25 });
});

test('a slight zoom out returns to the fitted page', async () => {
  await renderCanvas();

  await performPinch({ center: [200, 200], scale: 0.9 });
  await finishAnimations();

  expect(readViewport()).toEqual(FIT_VIEWPORT);
});

test('"Fit to screen" ends a zoom out', async () => {
  await renderCanvas();
  await performPinch({ center: [200, 200], scale: 0.5 });

  fireEvent.press(screen.getByRole('button', { name: 'Fit to screen' }));
  await finishAnimations();

  expect(readViewport()).toEqual(FIT_VIEWPORT);
});

test('a drag on the background pans a zoomed page up to its edge', async () => {
  await renderCanvas();
  await performPinch({ center: [200, 200], scale: 2 });

  await performDrag([150, 200], [160, 200], [300, 210]);

  expect(readViewport()).toEqual({ x: 16, y: -164, scale: 2 });
});

test('a pan shows the layers that were outside the screen when it started', async () => {
  await renderCanvas({ layers: [createShapeLayer({ fill: '#FF0000' }, { x: 50, y: 200 })] });
  await performPinch({ center: [200, 200], scale: 3 });

  await startDrag([150, 200], [160, 200], [260, 200]);

  expect(readFrameColor([50, 200])).toBe('#FF0000');
});

test('edges are sharp after a zoom ends', async () => {
  await renderCanvas({ layers: [createShapeLayer({ fill: '#FF0000' }, { x: 150, y: 200 })] });

  await performPinch({ center: [200, 200], scale: 10 });

  expect(readFrameColor([199.95, 200])).toBe('#FF0000');
  expect(readFrameColor([200.05, 200])).toBe('#FFFFFF');
});

test('"Zoom in" doubles the scale', async () => {
  await renderCanvas();

  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
  await finishAnimations();

  expect(readViewport()).toEqual({ x: -184, y: -184, scale: 2 });
});

test('"Fit to screen" shows the whole page', async () => {
  await renderCanvas();
  await performPinch({ center: [100, 150], scale: 3 });

  fireEvent.press(screen.getByRole('button', { name: 'Fit to screen' }));
  await finishAnimations();

  expect(readViewport()).toEqual(FIT_VIEWPORT);
});

describe('a sheet', () => {
  const layers = [createShapeLayer({}, { id: 'square', x: 200, y: 330 })];
  const sheetTop = makeMutable(232);

  test('moves the selected layer above its top edge', async () => {
    const canvas = await renderCanvas({ layers, selectedLayerIds: ['square'], sheetTop });

    await canvas.changeProps({ isSheetOpen: true });

    expect(readViewport()).toEqual({ x: 16, y: -164, scale: 1 });
  });

  test('fits the whole page above its top edge when nothing is selected', async () => {
    const canvas = await renderCanvas({ layers, sheetTop });

    await canvas.changeProps({ isSheetOpen: true });

    expect(readViewport()).toEqual({ x: 116, y: 16, scale: 0.5 });
  });

  test('restores the zoom when it closes', async () => {
    const canvas = await renderCanvas({ layers, sheetTop });
    await performPinch({ center: [100, 150], scale: 3 });
    const expectedViewport = readViewport();
    await canvas.changeProps({ isSheetOpen: true });

    await canvas.changeProps({ isSheetOpen: false });

    expect(readViewport()).toEqual(expectedViewport);
  });
});
