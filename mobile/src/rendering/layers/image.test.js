import { createImageLayer } from '../../../test/support/builders';
import { createPhotoBytes, renderLayers } from '../../../test/support/rendering';
import { FILTERS, MASKS } from '../../document/layerSchema';

const [RED, GREEN, BLUE, YELLOW] = ['#FF0000', '#00FF00', '#0000FF', '#FFFF00'];
const [WHITE, BROWN, CLEAR] = ['#FFFFFF', '#A07850', '#00000000'];

const photos = {
  'assets/photo.jpg': createPhotoBytes({ colors: [[RED]] }),
  'assets/brown.png': createPhotoBytes({ colors: [[BROWN]] }),
  'assets/quadrants.png': createPhotoBytes({
    colors: [
      [RED, GREEN],
      [BLUE, YELLOW],
    ],
  }),
  // Opaque only in the middle third, which is page pixels 150–250 in a 300-pixel box.
  'assets/cutout.png': createPhotoBytes({
    width: 300,
    height: 300,
    colors: [
      [CLEAR, CLEAR, CLEAR],
      [CLEAR, GREEN, CLEAR],
      [CLEAR, CLEAR, CLEAR],
    ],
  }),
};
const CUTOUT = { path: 'assets/cutout.png', originalPath: 'assets/photo.jpg', w: 300, h: 300 };

/** The photo's box is page pixels 100–300 by default. */
function renderPhoto(props, options) {
  const layer = createImageLayer({ w: 200, h: 200, ...props }, { x: 200, y: 200 });
  return renderLayers([layer], { photos, ...options });
}

async function getFilteredChannels(props) {
  return (await renderPhoto({ path: 'assets/brown.png', ...props })).getChannels(200, 200);
}

describe('geometry', () => {
  test.each([
    [{}, [RED, GREEN, BLUE, YELLOW]],
    [{ rotation90: 1 }, [BLUE, RED, YELLOW, GREEN]],
    [{ rotation90: 2 }, [YELLOW, BLUE, GREEN, RED]],
    [{ rotation90: 3 }, [GREEN, YELLOW, RED, BLUE]],
    [{ flipped: true }, [GREEN, RED, YELLOW, BLUE]],
    [{ crop: { x: 0.5, y: 0, w: 0.5, h: 0.5 } }, [GREEN, GREEN, GREEN, GREEN]],
    [
      { crop: { x: 0.5, y: 0, w: 0.5, h: 1 }, rotation90: 1, flipped: true, h: 100 },
      [GREEN, YELLOW, GREEN, YELLOW],
    ],
  ])('%j arranges the quadrants', async (props, expectedColors) => {
    const pixels = await renderPhoto({ path: 'assets/quadrants.png', ...props });
    const colors = [170, 230].flatMap((y) => [150, 250].map((x) => pixels.getColor(x, y)));
    expect(colors).toEqual(expectedColors);
  });

  test('the photo fills exactly its box', async () => {
    const area = (await renderPhoto({ h: 100 })).findColor(RED);
    expect(area).toEqual({ count: 20_000, left: 100, top: 150, right: 300, bottom: 250 });
  });
});

describe('color', () => {
  test.each([
    [{ filter: 'mono' }, ([red, green, blue]) => red === green && green === blue],
    [{ filter: 'sepia' }, ([red, green, blue]) => red > green && green > blue && red - blue < 70],
    [{ filter: 'vivid' }, ([red, , blue]) => red - blue > 110],
    [{ filter: 'fade' }, ([red, , blue]) => red - blue < 60 && blue > 100],
    [{ filter: 'cool' }, ([red, , blue]) => red < 155 && blue > 90],
    [{ filter: 'warm' }, ([red, , blue]) => red > 170 && blue < 75],
    [{ brightness: 0.5 }, ([red, green, blue]) => red > 180 && green > 140 && blue > 100],
    [{ brightness: -0.5 }, ([red, green, blue]) => red < 140 && green < 100 && blue < 70],
    [{ contrast: 0.5 }, ([red, , blue]) => red > 170 && blue < 70],
    [{ saturation: -1 }, ([red, green, blue]) => red === green && green === blue],
  ])('%j shifts the color (160, 120, 80) in its direction', async (props, isExpected) => {
    expect(isExpected(await getFilteredChannels(props))).toBe(true);
  });

  test.each(FILTERS)('%s at strength 0 changes nothing', async (filter) => {
    expect(await getFilteredChannels({ filter, filterStrength: 0 })).toEqual([160, 120, 80, 255]);
  });

  test('strength 0.5 is halfway to the full filter', async () => {
    const [fullRed] = await getFilteredChannels({ filter: 'mono' });
    const [halfRed] = await getFilteredChannels({ filter: 'mono', filterStrength: 0.5 });
    expect(Math.abs(halfRed - (160 + fullRed) / 2)).toBeLessThanOrEqual(1);
  });
});

describe('frames', () => {
  test.each(MASKS.filter((mask) => mask !== 'none'))(
    'the %s mask cuts the corner off',
    async (mask) => {
      const pixels = await renderPhoto({ mask });
      expect([pixels.getColor(101, 101), pixels.getColor(200, 200)]).toEqual([WHITE, RED]);
    },
  );

  test.each([
    ['plain', 320],
    ['stamp', 320],
    ['instant', 380],
  ])('the %s border lies outside the photo', async (border, bottom) => {
    const pixels = await renderPhoto({ border, borderColor: BLUE, borderWidth: 20 });
    expect(pixels.findColor(RED).count).toBe(200 * 200);
    expect(pixels.findColor(BLUE)).toMatchObject({ left: 80, top: 80, right: 320, bottom });
  });

  test('an empty frame is drawn in a thumbnail', async () => {
    const pixels = await renderPhoto({ path: null }, { isExport: false });
    expect(pixels.getColor(120, 120)).not.toBe(WHITE);
  });

  test('an empty frame and its border are left out of an export', async () => {
    const pixels = await renderPhoto({ path: null, border: 'plain', borderColor: BLUE });
    expect(pixels.findColor(WHITE).count).toBe(400 * 400);
  });
});

describe('cut-outs', () => {
  const ERASE = { tool: 'erase', size: 0.1, points: [0, 0.5, 1, 0.5] };
  const RESTORE = { tool: 'restore', size: 0.1, points: [0.5, 0, 0.5, 1] };

  test('an erase stroke turns with the photo', async () => {
    const pixels = await renderPhoto({ maskStrokes: [ERASE], rotation90: 1 });
    expect([pixels.getColor(200, 120), pixels.getColor(120, 200)]).toEqual([WHITE, RED]);
  });

  test('a restore stroke undoes an earlier erase stroke where they cross', async () => {
    const pixels = await renderPhoto({ maskStrokes: [ERASE, RESTORE] });
    expect([pixels.getColor(200, 200), pixels.getColor(120, 200)]).toEqual([RED, WHITE]);
  });

  test('a restore stroke brings back the removed background', async () => {
    const pixels = await renderPhoto({ ...CUTOUT, maskStrokes: [RESTORE] });
    expect([pixels.getColor(200, 70), pixels.getColor(70, 70)]).toEqual([RED, WHITE]);
  });

  test('a retouched photo keeps its filter', async () => {
    const channels = await getFilteredChannels({ filter: 'mono', maskStrokes: [RESTORE] });
    expect(channels).toEqual(await getFilteredChannels({ filter: 'mono' }));
  });

  test.each([1, 2])('the outline is outlineWidth around the subject at %d×', async (scale) => {
    const props = { ...CUTOUT, outlineColor: BLUE, outlineWidth: 20 };
    const { left } = (await renderPhoto(props, { width: 400 * scale })).findColor(BLUE);
    expect(Math.abs(left / scale - 130)).toBeLessThanOrEqual(2);
  });

  test('the shadow follows the subject, not the box', async () => {
    const pixels = await renderPhoto({ ...CUTOUT, shadow: true });
    expect(pixels.getChannels(200, 253)[0]).toBeLessThan(220);
    expect(pixels.getColor(200, 353)).toBe(WHITE);
  });
});
