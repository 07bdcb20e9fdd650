import * as fc from 'fast-check';

import { computeCurl } from './curlGeometry';

const createRange = (min, max) => fc.double({ min, max, noNaN: true });
const poseArbitrary = fc.record({
  progress: createRange(0, 1),
  grabY: createRange(-1, 1),
  dragY: createRange(-3, 3),
});
const pageHeightArbitrary = createRange(0.025, 40);

const getFoldDistance = ({ normal, offset }, x, y) => x * normal.x + y * normal.y - offset;

test('the fold never crosses the spine', () => {
  fc.assert(
    fc.property(poseArbitrary, pageHeightArbitrary, (pose, pageHeight) => {
      const curl = computeCurl(pose, pageHeight);

      expect(getFoldDistance(curl, 0, 0)).toBeLessThanOrEqual(1e-9);
      expect(getFoldDistance(curl, 0, pageHeight)).toBeLessThanOrEqual(1e-9);
    }),
  );
});

test('every turn ends with the fold on the spine', () => {
  fc.assert(
    fc.property(poseArbitrary, pageHeightArbitrary, (pose, pageHeight) => {
      const { normal, offset } = computeCurl({ ...pose, progress: 1 }, pageHeight);

      expect(normal.x).toBeCloseTo(1);
      expect(offset).toBeCloseTo(0);
    }),
  );
});

test('the fold is perpendicular to a diagonal drag', () => {
  const { normal } = computeCurl({ progress: 0.1, grabY: 0, dragY: -0.2 }, 1);

  expect(normal.y / normal.x).toBeCloseTo(1);
});
