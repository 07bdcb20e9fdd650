import { Skia } from '@shopify/react-native-skia';
import * as fc from 'fast-check';

import { readPixels } from '../../../test/support/rendering';
import { renderImage, resizeImage } from '../images';
import { drawRect } from '../skiaObjects';
import { applyEdges } from './cutoutEdges';

const EDGES_SIDE = 80;

const coordinate = fc.integer({ min: 0, max: EDGES_SIDE });
const subjectRect = fc.record({
  x: coordinate,
  y: coordinate,
  width: coordinate,
  height: coordinate,
});
const photoSide = fc.integer({ min: EDGES_SIDE, max: 200 });

const readAlphas = (image) => readPixels(image).data.filter((value, index) => index % 4 === 3);

function renderEdges(rect) {
  return renderImage({ width: EDGES_SIDE, height: EDGES_SIDE }, (canvas) =>
    drawRect(canvas, rect, { color: '#000000' }),
  );
}

test('tiles leave no seam: the alpha is that of the scaled answer', () => {
  const property = fc.property(subjectRect, photoSide, (rect, side) => {
    const edges = renderEdges(rect);
    const size = { width: side, height: side };

    const cutout = renderImage(size, (canvas) => {
      canvas.clear(Skia.Color('#FFFFFF'));
      applyEdges(canvas, edges, { size, band: { x: 0, y: 0, ...size } });
    });

    const expectedAlphas = readAlphas(resizeImage(edges, side));
    const isWrong = (alpha, index) => Math.abs(alpha - expectedAlphas[index]) > 1;
    expect(readAlphas(cutout).findIndex(isWrong)).toBe(-1);
  });

  fc.assert(property, { seed: 1, numRuns: 50 });
});
