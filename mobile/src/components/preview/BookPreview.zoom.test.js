import { fireEvent, screen } from '@testing-library/react-native';

import {
  performPinch,
  performSwipe,
  readPositionLabel,
  readStage,
  renderPreview,
  waitForRest,
} from '../../../test/support/preview';

jest.useFakeTimers();

const AREA_CENTER = { x: 140, y: 300 };

beforeEach(() => renderPreview());

test('a pinch zooms around its focal point', async () => {
  await performPinch({ x: 180, y: 300 }, 2);

  expect(readStage().zoom).toEqual({ scale: 2, x: -40, y: 0 });
});

test('a pinch stops at a scale of 4', async () => {
  await performPinch(AREA_CENTER, 9);

  expect(readStage().zoom.scale).toBe(4);
});

test('a slight pinch springs back', async () => {
  await performPinch(AREA_CENTER, 1.1);

  expect(readStage().zoom).toEqual({ scale: 1, x: 0, y: 0 });
});

test('the page is rendered again at the zoomed resolution', async () => {
  const initialWidth = readStage().textures[0].width();

  await performPinch(AREA_CENTER, 2);

  expect(readStage().textures[0].width()).toBe(2 * initialWidth);
});

test('a drag pans a zoomed page up to its edge instead of turning it', async () => {
  await performPinch(AREA_CENTER, 2);

  await performSwipe(-250, -1000);

  expect(readStage().zoom).toEqual({ scale: 2, x: -128, y: 0 });
  expect(readPositionLabel()).toBe('Cover');
});

test('Zoom in doubles the scale', async () => {
  fireEvent.press(screen.getByLabelText('Zoom in'));
  await waitForRest();

  expect(readStage().zoom.scale).toBe(2);
});

test.each(['Zoom out', 'Next page'])('%s ends the zoom', async (buttonLabel) => {
  await performPinch({ x: 180, y: 300 }, 2);

  fireEvent.press(screen.getByLabelText(buttonLabel));
  await waitForRest();

  expect(readStage().zoom).toEqual({ scale: 1, x: 0, y: 0 });
});
