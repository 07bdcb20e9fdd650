import { getPageRect } from './geometry';

const ROTATION_STEP = 45;
const ROTATION_TOLERANCE = 4;

function listAnchors(start, length) {
  'worklet';
  return [start + length / 2, start, start + length];
}

/** Returns the x and y positions of the center and edges of the page and of each rectangle. */
export function createSnapLines(pageSize, rects) {
  const allRects = [getPageRect(pageSize), ...rects];
  return {
    x: allRects.flatMap((rect) => listAnchors(rect.x, rect.width)),
    y: allRects.flatMap((rect) => listAnchors(rect.y, rect.height)),
  };
}

function findNearestLine(anchors, lines, tolerance) {
  'worklet';
  let nearest = { line: null, offset: 0 };
  let nearestDistance = tolerance;
  for (const line of lines) {
    for (const anchor of anchors) {
      const distance = Math.abs(line - anchor);
      if (distance < nearestDistance) {
        nearest = { line, offset: line - anchor };
        nearestDistance = distance;
      }
    }
  }
  return nearest;
}

/**
 * Returns the `offset` that puts the rectangle's center or an edge on the nearest line within
 * `tolerance`, and those lines as `guides`. A guide is null on an axis that does not snap.
 */
export function snapRect(rect, snapLines, tolerance) {
  'worklet';
  const x = findNearestLine(listAnchors(rect.x, rect.width), snapLines.x, tolerance);
  const y = findNearestLine(listAnchors(rect.y, rect.height), snapLines.y, tolerance);
  return { offset: { x: x.offset, y: y.offset }, guides: { x: x.line, y: y.line } };
}

/** Returns the multiple of 45 that `degrees` is close to, or null. */
export function findSnapAngle(degrees) {
  'worklet';
  const nearestAngle = Math.round(degrees / ROTATION_STEP) * ROTATION_STEP;
  return Math.abs(degrees - nearestAngle) <= ROTATION_TOLERANCE ? nearestAngle : null;
}
