// An interaction is the state of one gesture, as plain data. Its `kind` is one of:
//
//   press     One finger that has not moved yet. Lifting it is a tap.
//   grab      A drag outside the selection, until the JS thread has looked for a layer there.
//   move      One finger moves the selection; `pinch` also scales and rotates it.
//   scale, rotate, resize     A handle is dragged.
//   navigate  The page is panned or zoomed.
//   stroke, pick              The brush or eraser; the eyedropper.
//   cancelled The system took the touches, or the selection is gone. Nothing changes.
//
// `touches` are `{ id, x, y }` in screen points, oldest first; other points are in page pixels.
// `context` is `{ mode, brush, selection, viewport, pageSize, canvasArea, visibleArea }`.
import { applyDelta, createDelta, IDENTITY_DELTA, isPointInBox } from '../../../document/transform';
import { clampToRange, getDistance } from '../../../utils/math';
import { findHandle, getFrameBox, listHandles } from '../handles';
import {
  clampViewport,
  convertToPagePoint,
  convertToScreenBox,
  createViewport,
  getZoomRange,
} from '../viewport';
import { moveSelection, pinchSelection, rotateSelection, scaleSelection } from './selectionDeltas';
import { getCentroid, measurePinch } from './touches';

// In screen points.
const TAP_TOLERANCE = 6;
const HIT_TOLERANCE = 10;
const SNAP_TOLERANCE = 6;
const STROKE_POINT_SPACING = 1.5;
// The first finger of a pinch can draw this far before the second one lands.
const ACCIDENTAL_STROKE_LENGTH = 32;

function isOnSelection(screenPoint, { selection, viewport }) {
  'worklet';
  if (!selection?.isMovable) return false;
  return isPointInBox(screenPoint, convertToScreenBox(selection.box, viewport), HIT_TOLERANCE);
}

/** Returns the `{ kind, direction? }` that a press becomes when the finger moves. */
function getDragTarget(touch, context) {
  'worklet';
  const { selection, viewport, visibleArea } = context;
  if (!selection?.isMovable) return { kind: 'grab' };
  const screenBox = convertToScreenBox(selection.box, viewport);
  const frameBox = getFrameBox(screenBox, selection);
  const handles = listHandles(frameBox, selection.resizableSides, visibleArea);
  const handle = findHandle(touch, handles, screenBox);
  return handle ?? { kind: isOnSelection(touch, context) ? 'move' : 'grab' };
}

/** Returns the interaction after a finger was added or lifted. */
export function changeTouches(interaction, touches, context) {
  'worklet';
  const { kind } = interaction;
  if (touches.length < 2) return { ...interaction, touches };
  if (kind === 'move') return { ...interaction, touches, kind: 'pinch' };

  const isAccidentalStroke =
    kind === 'stroke' && interaction.strokeLength < ACCIDENTAL_STROKE_LENGTH;
  if (isAccidentalStroke || ['press', 'grab', 'pick'].includes(kind)) {
    const isPinch = [touches[0], getCentroid(touches)].some((point) =>
      isOnSelection(point, context),
    );
    return { ...interaction, touches, kind: isPinch ? 'pinch' : 'navigate', delta: IDENTITY_DELTA };
  }
  return { ...interaction, touches };
}

export function startInteraction(id, touches, context) {
  'worklet';
  const point = convertToPagePoint(touches[0], context.viewport);
  const interaction = {
    id,
    startTime: Date.now(),
    startPoint: point,
    point,
    hitTolerance: HIT_TOLERANCE / context.viewport.scale,
    // What the fingers did, and the same after snapping and limits.
    fingerDelta: IDENTITY_DELTA,
    delta: IDENTITY_DELTA,
  };
  if (context.mode === 'draw') {
    interaction.kind = 'stroke';
    interaction.stroke = { ...context.brush, points: [point.x, point.y] };
    interaction.strokeLength = 0;
  } else if (context.mode === 'eyedropper') {
    interaction.kind = 'pick';
  } else {
    interaction.kind = 'press';
    interaction.dragTarget = getDragTarget(touches[0], context);
  }
  return changeTouches(interaction, touches, context);
}

/** A pinch or a pan goes on with any finger. The other kinds end with their first finger. */
export function continuesWithTouches(interaction, touches) {
  'worklet';
  if (touches.length === 0) return false;
  return (
    ['pinch', 'navigate'].includes(interaction.kind) || touches[0].id === interaction.touches[0].id
  );
}

function getFingerDelta(interaction, touches, viewport) {
  'worklet';
  const step = createDelta({
    pivot: convertToPagePoint(getCentroid(interaction.touches), viewport),
    target: convertToPagePoint(getCentroid(touches), viewport),
    ...measurePinch(interaction.touches, touches),
  });
  return applyDelta(interaction.fingerDelta, step);
}

function navigateViewport(previousTouches, touches, context) {
  'worklet';
  const { viewport, pageSize, canvasArea, visibleArea } = context;
  const scale = clampToRange(
    viewport.scale * measurePinch(previousTouches, touches).scale,
    getZoomRange(pageSize, canvasArea, visibleArea),
  );
  const focus = convertToPagePoint(getCentroid(previousTouches), viewport);
  return clampViewport(createViewport(focus, getCentroid(touches), scale), pageSize, visibleArea);
}

function extendStroke({ stroke, strokeLength }, point, viewport) {
  'worklet';
  const [x, y] = stroke.points.slice(-2);
  const distance = getDistance({ x, y }, point) * viewport.scale;
  if (distance < STROKE_POINT_SPACING) return {};
  return {
    stroke: { ...stroke, points: stroke.points.concat(point.x, point.y) },
    strokeLength: strokeLength + distance,
  };
}

function getMoveChanges(interaction, touches, point, context) {
  'worklet';
  const { selection, viewport } = context;
  const { startPoint, dragTarget } = interaction;
  const offset = { x: point.x - startPoint.x, y: point.y - startPoint.y };

  switch (interaction.kind) {
    case 'grab':
      // The first touches are kept, so that the move or pan which follows covers the whole drag.
      return { touches: interaction.touches, delta: { ...IDENTITY_DELTA, ...offset } };
    case 'move': {
      const fingerDelta = getFingerDelta(interaction, touches, viewport);
      const snapTolerance = SNAP_TOLERANCE / viewport.scale;
      return { fingerDelta, ...moveSelection(selection, fingerDelta, snapTolerance) };
    }
    case 'pinch': {
      const fingerDelta = getFingerDelta(interaction, touches, viewport);
      return { fingerDelta, guides: null, ...pinchSelection(selection, fingerDelta) };
    }
    case 'scale':
      return scaleSelection(selection, dragTarget.direction, offset);
    case 'rotate':
      return rotateSelection(selection, startPoint, point);
    case 'resize':
      return { sideDrag: { side: dragTarget.direction, offset } };
    case 'navigate':
      return { viewport: navigateViewport(interaction.touches, touches, context) };
    case 'stroke':
      return extendStroke(interaction, point, viewport);
    default:
      return {};
  }
}

export function isTransform(interaction) {
  'worklet';
  return ['move', 'pinch', 'scale', 'rotate'].includes(interaction.kind);
}

/** Returns the interaction after its fingers moved. */
export function moveTouches(interaction, touches, context) {
  'worklet';
  const isPress = interaction.kind === 'press';
  if (isPress && getDistance(interaction.touches[0], touches[0]) <= TAP_TOLERANCE) {
    return interaction;
  }
  const drag = isPress ? { ...interaction, kind: interaction.dragTarget.kind } : interaction;
  // Another finger can tap Delete or Undo during a transform.
  if (isTransform(drag) && !context.selection) return { ...drag, kind: 'cancelled' };

  const point = convertToPagePoint(touches[0], context.viewport);
  return { ...drag, touches, point, ...getMoveChanges(drag, touches, point, context) };
}

/** Returns whether a guide or a snap angle has been reached since `previous`. */
export function hasNewSnap(previous, current) {
  'worklet';
  const listSnaps = ({ guides, snapAngle }) => [guides?.x, guides?.y, snapAngle];
  const previousSnaps = listSnaps(previous);
  return listSnaps(current).some(
    (snap, index) => typeof snap === 'number' && snap !== previousSnaps[index],
  );
}
