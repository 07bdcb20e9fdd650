import { fireEvent, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PAGE_COLORS } from '../../../test/support/book';
import {
  advanceTime,
  LANDSCAPE_AREA,
  PAGE_CENTER,
  performSwipe,
  performTap,
  PORTRAIT_AREA,
  readFrameColor,
  readPositionLabel,
  readStage,
  renderPreview,
  setPreviewArea,
  startDrag,
  waitForRest,
} from '../../../test/support/preview';
import * as offscreen from '../../rendering/offscreen';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
jest.useFakeTimers();

beforeEach(() => useReducedMotion.mockReturnValue(false));

test('the preview opens on the cover', async () => {
  await renderPreview();

  expect(readPositionLabel()).toBe('Cover');
  expect(readFrameColor(PAGE_CENTER)).toBe(PAGE_COLORS[0]);
});

test('the leaf follows the finger from where it grabbed the page', async () => {
  await renderPreview();

  startDrag({ x: -125, y: -50, startY: 400 });

  expect(readStage()).toMatchObject({
    turn: { fromIndex: 0, toIndex: 1, grabY: 0.8 },
    progress: 0.25,
    dragY: -0.2,
  });
});

test.each([
  { x: -101, velocityX: 0, expectedLabel: '2 of 3' },
  { x: -99, velocityX: 0, expectedLabel: '1 of 3' },
  { x: -20, velocityX: -400, expectedLabel: '2 of 3' },
  { x: -180, velocityX: 400, expectedLabel: '1 of 3' },
  { x: 101, velocityX: 0, expectedLabel: 'Cover' },
  { x: 99, velocityX: 0, expectedLabel: '1 of 3' },
  { x: 20, velocityX: 400, expectedLabel: 'Cover' },
])('from page 1, x=$x at velocityX=$velocityX rests on $expectedLabel', async (swipe) => {
  await renderPreview({ props: { initialPageIndex: 1 } });

  await performSwipe(swipe.x, swipe.velocityX);

  expect(readPositionLabel()).toBe(swipe.expectedLabel);
});

test('a cancelled drag springs back', async () => {
  await renderPreview();

  startDrag({ x: -240 }).cancel();
  await waitForRest();

  expect(readFrameColor(PAGE_CENTER)).toBe(PAGE_COLORS[0]);
});

test('a drag past the last page lifts no leaf', async () => {
  await renderPreview({ props: { initialPageIndex: 3 } });

  startDrag({ x: -200 });

  expect(readStage().turn).toBeNull();
});

test('a right-to-left book advances with a swipe to the right', async () => {
  await renderPreview({ project: { readingDirection: 'rtl' } });

  await performSwipe(200);

  expect(readPositionLabel()).toBe('1 of 3');
});

test.each([
  ['ltr', 260, '2 of 3'],
  ['ltr', 20, 'Cover'],
  ['ltr', 140, '1 of 3'],
  ['rtl', 20, '2 of 3'],
])('from page 1 of a %s book, a tap at x=%i shows %s', async (readingDirection, x, label) => {
  await renderPreview({ project: { readingDirection }, props: { initialPageIndex: 1 } });

  await performTap({ x, y: 300 });

  expect(readPositionLabel()).toBe(label);
});

test('two quick presses of Next page turn two pages', async () => {
  await renderPreview();

  fireEvent.press(screen.getByLabelText('Next page'));
  await advanceTime(100);
  fireEvent.press(screen.getByLabelText('Next page'));
  await waitForRest();

  expect(readPositionLabel()).toBe('2 of 3');
});

test('the scrubber jumps to a page that was not rendered', async () => {
  await renderPreview({ pageCount: 30 });

  fireEvent(screen.getByLabelText('Page'), 'slidingComplete', 27);
  await waitForRest();

  expect(readPositionLabel()).toBe('27 of 29');
  expect(readFrameColor(PAGE_CENTER)).toBe(PAGE_COLORS[2]);
});

test('no page is rendered and React does not commit during a turn', async () => {
  const { onReactCommit } = await renderPreview({ pageCount: 10 });
  const renderPageImage = jest.spyOn(offscreen, 'renderPageImage');
  onReactCommit.mockClear();

  for (const x of [-30, -60, -90, -120]) {
    startDrag({ x });
    await advanceTime(50);
  }
  startDrag({ x: -150 }).release();
  await advanceTime(500);

  expect(readStage().progress).toBeGreaterThan(0.95);
  expect(renderPageImage).not.toHaveBeenCalled();
  expect(onReactCommit).not.toHaveBeenCalled();
  await waitForRest();
  expect(renderPageImage).toHaveBeenCalledTimes(1);
  expect(onReactCommit).toHaveBeenCalled();
});

test('fast swipes all count, and none uncovers a page without a texture', async () => {
  await renderPreview({ pageCount: 12 });

  for (let swipeIndex = 0; swipeIndex < 10; swipeIndex += 1) {
    startDrag({ x: -60 }).release(-2000);
    await advanceTime(120);
    const { turn, textures } = readStage();
    expect(turn === null || Boolean(textures[turn.toIndex])).toBe(true);
  }
  await waitForRest();

  expect(readPositionLabel()).toBe('10 of 11');
});

test('a turn in landscape shows the next two pages', async () => {
  await renderPreview({ area: LANDSCAPE_AREA });

  await performSwipe(-200);

  expect([137, 387].map((x) => readFrameColor({ x, y: 150 }))).toEqual(PAGE_COLORS.slice(1, 3));
});

test('the page survives a rotation to landscape and back', async () => {
  await renderPreview({ props: { initialPageIndex: 2 } });

  await setPreviewArea(LANDSCAPE_AREA);
  await setPreviewArea(PORTRAIT_AREA);

  expect(readFrameColor(PAGE_CENTER)).toBe(PAGE_COLORS[2]);
});

test('pages fade under reduced motion', async () => {
  useReducedMotion.mockReturnValue(true);
  await renderPreview();

  startDrag({ x: -100 });
  await advanceTime(50);

  expect(readFrameColor(PAGE_CENTER)).toBe('#CC3300');
});

test('renderBanner receives the page index after a turn', async () => {
  const renderBanner = jest.fn();
  await renderPreview({ props: { renderBanner } });

  await performSwipe(-200);

  expect(renderBanner).toHaveBeenLastCalledWith(1);
});
