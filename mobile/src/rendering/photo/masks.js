import { ClipOp, Skia } from '@shopify/react-native-skia';

import { createCenteredRect, expandRect, getCorners } from '../../document/geometry';
import {
  formatPolygon,
  getArchOutline,
  getEllipseOutline,
  getHeartOutline,
  getRectangleOutline,
  getRoundedOutline,
  getStarOutline,
} from '../outlines';

const TEAR_DEPTH_FRACTION = 0.045;
const MAX_TEAR_STEPS = 400;

/** Returns a repeatable pseudo-random value in 0–1. */
function hashInteger(integer) {
  const mixed = Math.imul(integer + 1, 0x9e3779b1);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

function sampleNoise(position) {
  const index = Math.floor(position);
  return hashInteger(index) + (hashInteger(index + 1) - hashInteger(index)) * (position - index);
}

export function getTornOutline(rect) {
  const depth = TEAR_DEPTH_FRACTION * Math.min(rect.width, rect.height);
  const corners = getCorners(expandRect(rect, -depth));
  return formatPolygon(
    corners.flatMap((start, edgeIndex) => {
      const end = corners[(edgeIndex + 1) % 4];
      const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
      const length = Math.hypot(deltaX, deltaY);
      const stepCount = Math.min(Math.ceil((6 * length) / depth), MAX_TEAR_STEPS);
      return Array.from({ length: stepCount + 1 }, (_, step) => {
        const position = 1000 * edgeIndex + step;
        const noise =
          0.55 * sampleNoise(position / 17) +
          0.32 * sampleNoise(position / 4) +
          0.13 * sampleNoise(position);
        const offset = (depth * noise) / length;
        return {
          x: start.x + (deltaX * step) / stepCount + deltaY * offset,
          y: start.y + (deltaY * step) / stepCount - deltaX * offset,
        };
      });
    }),
  );
}

const MASK_OUTLINES = {
  none: getRectangleOutline,
  rounded: getRoundedOutline,
  circle: getEllipseOutline,
  arch: getArchOutline,
  heart: getHeartOutline,
  star: getStarOutline,
  torn: getTornOutline,
};

/** Returns the SVG path data of the photo's visible area, in layer space. */
export function getMaskOutline({ mask, w, h, cornerRadius }) {
  return MASK_OUTLINES[mask](createCenteredRect(w, h), cornerRadius);
}

export function drawInsideMask(canvas, props, draw) {
  const path = Skia.Path.MakeFromSVGString(getMaskOutline(props));
  canvas.save();
  canvas.clipPath(path, ClipOp.Intersect, true);
  path.dispose();
  draw();
  canvas.restore();
}
