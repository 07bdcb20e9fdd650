import { LeafDrag } from './leafDrag.js';
import { clamp } from './math.js';

const DRAG_THRESHOLD_PIXELS = 8;
const SNAP_BACK_SCALE = 1.08;
const WHEEL_ZOOM_RATE = 0.01;
const MAX_WHEEL_DELTA = 30;

function getPoint(event) {
  return { x: event.clientX, y: event.clientY, time: event.timeStamp };
}

function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Handles drags on the stage: one pointer turns a leaf or pans, and two pointers pinch. */
export function bindGestures({ stage, book, turner, zoom }) {
  const pointsById = new Map();
  /** 'press' until the pointer moves, then 'turn' or 'pan'. */
  let mode = 'press';
  let startPoint = null;
  let leafDrag = null;

  function handlePointerDown(event) {
    if (event.button !== 0) return;
    if (event.isPrimary) pointsById.clear();
    pointsById.set(event.pointerId, getPoint(event));
    startPoint = getPoint(event);
    mode = pointsById.size === 1 ? 'press' : 'pan';
    if (mode === 'pan') turner.releaseLeaf();
  }

  function panOrPinch(previous, point, otherPoint) {
    const [deltaX, deltaY] = [point.x - previous.x, point.y - previous.y];
    zoom.panBy(deltaX / pointsById.size, deltaY / pointsById.size);
    if (!otherPoint) return;
    const ratio = getDistance(point, otherPoint) / Math.max(1, getDistance(previous, otherPoint));
    const center = { x: (point.x + otherPoint.x) / 2, y: (point.y + otherPoint.y) / 2 };
    zoom.setScale(zoom.scale * ratio, center);
  }

  function handlePointerMove(event) {
    const previous = pointsById.get(event.pointerId);
    if (!previous) return;
    const point = getPoint(event);
    pointsById.set(event.pointerId, point);
    if (mode === 'press') {
      const distance = zoom.isZoomed
        ? getDistance(point, startPoint)
        : Math.abs(point.x - startPoint.x);
      if (distance < DRAG_THRESHOLD_PIXELS) return;
      stage.setPointerCapture(event.pointerId);
      mode = zoom.isZoomed ? 'pan' : 'turn';
      if (mode === 'turn') leafDrag = new LeafDrag(book, turner, startPoint, point);
    }
    const otherPoint = [...pointsById.values()].find((candidate) => candidate !== point);
    if (mode === 'turn') leafDrag.moveTo(point);
    else panOrPinch(previous, point, otherPoint);
  }

  function handlePointerEnd(event) {
    if (!pointsById.delete(event.pointerId) || pointsById.size > 0) return;
    if (event.type === 'pointercancel') turner.releaseLeaf();
    else if (mode === 'turn') leafDrag.releaseAt(event.timeStamp);
    if (zoom.scale < SNAP_BACK_SCALE) zoom.resetScale();
  }

  function suppressClickAfterDrag(event) {
    const isFromKeyboard = event.detail === 0;
    if (mode === 'press' || isFromKeyboard) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  }

  function handleWheel(event) {
    // A trackpad pinch arrives as a wheel event with ctrlKey set.
    if (event.ctrlKey || event.metaKey) {
      const delta = clamp(event.deltaY, -MAX_WHEEL_DELTA, MAX_WHEEL_DELTA);
      zoom.setScale(zoom.scale * Math.exp(-delta * WHEEL_ZOOM_RATE), getPoint(event));
      event.preventDefault();
    } else if (zoom.isZoomed) {
      zoom.panBy(-event.deltaX, -event.deltaY);
      event.preventDefault();
    }
  }

  stage.addEventListener('pointerdown', handlePointerDown);
  addEventListener('pointermove', handlePointerMove);
  addEventListener('pointerup', handlePointerEnd);
  addEventListener('pointercancel', handlePointerEnd);
  stage.addEventListener('click', suppressClickAfterDrag, { capture: true });
  stage.addEventListener('wheel', handleWheel, { passive: false });
}
