import { createImageLayer } from '../../test/support/builders';
import { createPhotoBytes, renderLayers } from '../../test/support/rendering';
import { addMaskStroke } from './cutout';
import { createPage } from './factories';

const photos = { 'assets/photo.png': createPhotoBytes({ width: 800, height: 400 }) };
const ORIENTATIONS = [0, 1, 2, 3].flatMap((rotation90) =>
  [false, true].map((flipped) => ({ rotation90, flipped })),
);

test.each(ORIENTATIONS)('a stroke erases under the finger with %j', async (orientation) => {
  const props = {
    path: 'assets/photo.png',
    sourceWidth: 800,
    sourceHeight: 400,
    crop: { x: 0.5, y: 0.25, w: 0.25, h: 0.5 },
    w: 400,
    h: 400,
  };
  const layer = createImageLayer({ ...props, ...orientation }, { x: 200, y: 200 });
  const stroke = { tool: 'erase', size: 20, points: [30, 70] };

  const page = addMaskStroke(createPage({ layers: [layer] }), layer.id, stroke);

  const pixels = await renderLayers(page.layers, { photos });
  expect([60, 77, 83].map((x) => pixels.getColor(x, 140))).toEqual([
    '#FFFFFF',
    '#FFFFFF',
    '#FF0000',
  ]);
});
