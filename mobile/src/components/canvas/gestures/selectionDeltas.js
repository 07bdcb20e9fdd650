// Each function takes page points and returns `{ delta, guides?, snapAngle? }` for the selection.
import { findSnapAngle, snapRect } from '../../../document/snapping';
import { createDelta, getBoxBounds, getBoxPoint, transformBox } from '../../../document/transform';
import { clampToRange, getAngle } from '../../../utils/math';

/** Returns the increment that ends on a snap angle, or else on a whole degree. */
function snapRotation(box, rotation) {
  'worklet';
  const angle = box.rotation + rotation;
  const snapAngle = findSnapAngle(angle);
  return { rotation: (snapAngle ?? Math.round(angle)) - box.rotation, snapAngle };
}

export function moveSelection({ box, snapLines }, fingerDelta, snapTolerance) {
  'worklet';
  const movedBounds = getBoxBounds(transformBox(box, fingerDelta));
  const { offset, guides } = snapRect(movedBounds, snapLines, snapTolerance);
  return {
    delta: { ...fingerDelta, x: fingerDelta.x + offset.x, y: fingerDelta.y + offset.y },
    guides,
  };
}

export function pinchSelection({ box, scaleFactorRange }, fingerDelta) {
  'worklet';
  const { rotation, snapAngle } = snapRotation(box, fingerDelta.rotation);
  const scale = clampToRange(fingerDelta.scale, scaleFactorRange);
  const target = transformBox(box, fingerDelta);
  return { delta: createDelta({ pivot: box, target, scale, rotation }), snapAngle };
}

/** Drags the corner at `direction` along the diagonal. The opposite corner stays in position. */
export function scaleSelection({ box, scaleFactorRange }, direction, offset) {
  'worklet';
  const corner = getBoxPoint(box, direction);
  const pivot = getBoxPoint(box, { x: -direction.x, y: -direction.y });
  const diagonal = { x: corner.x - pivot.x, y: corner.y - pivot.y };
  const squaredLength = Math.max(1, diagonal.x ** 2 + diagonal.y ** 2);
  const scale = 1 + (offset.x * diagonal.x + offset.y * diagonal.y) / squaredLength;
  return { delta: createDelta({ pivot, scale: clampToRange(scale, scaleFactorRange) }) };
}

export function rotateSelection({ box }, startPoint, point) {
  'worklet';
  const fingerRotation = getAngle(box, point) - getAngle(box, startPoint);
  const { rotation, snapAngle } = snapRotation(box, fingerRotation);
  return { delta: createDelta({ pivot: box, rotation }), snapAngle };
}
