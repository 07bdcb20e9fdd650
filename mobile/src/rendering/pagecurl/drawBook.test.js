import { createPhotoBytes, readPixels } from '../../../test/support/rendering';
import { decodeImage, renderImage } from '../images';
import { createBookLayout, getBookOrigin } from './bookLayout';
import { getCurlEffect } from './curlShader';
import { drawFade, drawTurn, drawView, prepareTurn } from './drawBook';

const [RED, GREEN, BLUE, YELLOW, CYAN] = ['#FF0000', '#00FF00', '#0000FF', '#FFFF00', '#00FFFF'];
const [MAGENTA, WHITE, TRANSPARENT] = ['#FF00FF', '#FFFFFF', '#00000000'];
// The left and right halves of each page, by page index.
const PAGE_HALVES = [[RED], [GREEN], [BLUE], [YELLOW, MAGENTA], [CYAN]];
const SINGLE_AREA = { x: 0, y: 0, width: 104, height: 130 };
const SPREAD_AREA = { x: 0, y: 0, width: 184, height: 130 };

const textures = PAGE_HALVES.map((colors) => decodeImage(createPhotoBytes({ colors: [colors] })));

/** Returns the frame's pixels, with readers that take a point of the open book in book space. */
function renderFrame(draw, position, { area = SPREAD_AREA, openness = 1, ...bookFields } = {}) {
  const book = { width: 400, height: 400, pageCount: 40, coverStyle: 'soft', spineColor: MAGENTA };
  const layout = createBookLayout({ ...book, ...bookFields }, area, 1);
  const scene = { layout, textures, curlEffect: getCurlEffect() };
  const pixels = readPixels(renderImage(area, (canvas) => draw(canvas, scene, position)));
  const origin = getBookOrigin(layout, openness);
  const convertPoint = (x, y) => [
    origin.x + layout.direction * x * layout.pageWidth,
    origin.y + y * layout.pageWidth,
  ];
  const getChannels = (x, y) => pixels.getChannels(...convertPoint(x, y)).slice(0, 3);
  const formatChannel = (value) => (value > 110 ? 'FF' : '00');

  return {
    pixels,
    getChannels,
    getColor: (x, y) => pixels.getColor(...convertPoint(x, y)),
    getUnshadedColor: (x, y) => `#${getChannels(x, y).map(formatChannel).join('')}`,
  };
}

function renderTurn(turn, options) {
  const draw = (canvas, scene, frame) => drawTurn(canvas, scene, prepareTurn(scene, frame), frame);
  return renderFrame(draw, { fromIndex: 1, toIndex: 2, grabY: 0, dragY: 0, ...turn }, options);
}

function getPremultipliedChannels({ pixels: { data } }) {
  return Array.from(data, (value, index) => (value * data[index - (index % 4) + 3]) / 255);
}

function getMeanDifference(firstFrame, secondFrame) {
  const [first, second] = [firstFrame, secondFrame].map(getPremultipliedChannels);
  const sum = first.reduce((total, value, index) => total + Math.abs(value - second[index]), 0);
  return sum / first.length;
}

describe('at rest', () => {
  test.each([
    ['ltr', [YELLOW, MAGENTA, CYAN, CYAN]],
    ['rtl', [CYAN, CYAN, YELLOW, MAGENTA]],
  ])('a %s spread shows unmirrored pages in reading order', (readingDirection, expectedColors) => {
    const { pixels } = renderFrame(drawView, 2, { readingDirection });

    expect([30, 70, 114, 154].map((x) => pixels.getColor(x, 65))).toEqual(expectedColors);
  });

  test.each(['hard', 'soft'])('a closed %s cover shows the spine color', (coverStyle) => {
    const frame = renderFrame(drawView, 0, { area: SINGLE_AREA, coverStyle });

    expect(frame.getUnshadedColor(-0.01, 0.5)).toBe(MAGENTA);
  });
});

describe('a soft page', () => {
  test('shows its front, its back and the next page at 25%', () => {
    const frame = renderTurn({ progress: 0.25 });

    const colors = [-0.5, 0.3, 0.6, 0.9].map((x) => frame.getUnshadedColor(x, 0.5));
    expect(colors).toEqual([GREEN, BLUE, YELLOW, CYAN]);
  });

  test('has an unmirrored back at 75%', () => {
    const frame = renderTurn({ progress: 0.75 });

    expect([-0.3, 0.1].map((x) => frame.getUnshadedColor(x, 0.5))).toEqual([YELLOW, MAGENTA]);
  });

  test('has an unprinted back outside a spread', () => {
    const frame = renderTurn({ progress: 0.5 }, { area: SINGLE_AREA });

    expect(frame.getUnshadedColor(0.2, 0.5)).toBe(WHITE);
  });

  test('casts a shadow that fades with distance on the next page', () => {
    const frame = renderTurn({ progress: 0.5 });

    const [near, middle, far] = [0.45, 0.55, 0.95].map((x) => frame.getChannels(x, 0.5)[1]);
    expect(near).toBeLessThan(middle);
    expect(middle).toBeLessThan(far);
    expect(far).toBe(255);
  });

  test('has a highlight on its crest', () => {
    const frame = renderTurn({ progress: 0.5 });

    const [flapBlue, crestBlue] = [0.1, 0.33].map((x) => frame.getChannels(x, 0.5)[2]);
    expect(flapBlue).toBe(0);
    expect(crestBlue).toBeGreaterThan(30);
  });

  test.each([
    [1, [BLUE, CYAN]],
    [-1, [CYAN, BLUE]],
  ])('lifts the corner at grabY=%i first', (grabY, expectedColors) => {
    const frame = renderTurn({ progress: 0.2, grabY });

    expect([0.03, 0.97].map((y) => frame.getUnshadedColor(0.95, y))).toEqual(expectedColors);
  });
});

describe('a hard cover', () => {
  const renderCoverTurn = (progress) =>
    renderTurn({ fromIndex: 0, toIndex: 1, progress }, { coverStyle: 'hard', openness: progress });

  test('is taller at its outer edge than at its hinge at 25%', () => {
    const frame = renderCoverTurn(0.25);

    expect(frame.getColor(0.05, -0.06)).toBe(TRANSPARENT);
    expect(frame.getUnshadedColor(0.75, -0.06)).toBe(RED);
  });

  test('stands upright at 50%', () => {
    const frame = renderCoverTurn(0.5);

    expect(frame.getColor(-0.3, 0.5)).toBe(TRANSPARENT);
    expect(frame.getUnshadedColor(0.3, 0.5)).toBe(BLUE);
  });

  test('shows page 1 on its inside at 75%', () => {
    expect(renderCoverTurn(0.75).getUnshadedColor(-0.4, 0.5)).toBe(GREEN);
  });
});

describe.each([
  ['soft', SINGLE_AREA],
  ['soft', SPREAD_AREA],
  ['hard', SINGLE_AREA],
  ['hard', SPREAD_AREA],
])('a %s cover in the area %j', (coverStyle, area) => {
  test.each([0, 1])('matches the resting view at progress %i', (progress) => {
    const options = { coverStyle, area };

    const frame = renderTurn({ fromIndex: 0, toIndex: 1, progress }, options);

    expect(getMeanDifference(frame, renderFrame(drawView, progress, options))).toBeLessThan(0.5);
  });
});

test('a backward turn retraces the forward turn', () => {
  const backwardFrame = renderTurn({ fromIndex: 2, toIndex: 1, progress: 0.75 });

  expect(getMeanDifference(backwardFrame, renderTurn({ progress: 0.25 }))).toBe(0);
});

test('drawFade mixes the two views and stays opaque', () => {
  const frame = renderFrame(drawFade, { fromIndex: 1, toIndex: 2, progress: 0.2 });

  expect(frame.getColor(0.5, 0.5)).toBe('#0033FF');
});
