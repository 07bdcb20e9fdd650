import { createCenteredRect, expandRect, isPointInRect } from '../../document/geometry';
import { clampToRange } from '../../utils/math';
import { drawGroup, recordPicture } from '../skiaObjects';
import { drawStrokePath } from '../strokes';

// A path stores two points of two floats for each point of a stroke.
const PATH_BYTES_PER_COORDINATE = 8;

const boundsByStroke = new WeakMap();

/** A loop over x,y pairs: a drawing can have too many points to spread into `Math.min`. */
function getCoordinateBounds(coordinates) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < coordinates.length; index += 2) {
    left = Math.min(left, coordinates[index]);
    right = Math.max(right, coordinates[index]);
    top = Math.min(top, coordinates[index + 1]);
    bottom = Math.max(bottom, coordinates[index + 1]);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function getStrokeBounds(stroke) {
  if (!boundsByStroke.has(stroke)) {
    boundsByStroke.set(stroke, expandRect(getCoordinateBounds(stroke.points), stroke.size / 2));
  }
  return boundsByStroke.get(stroke);
}

function getBounds({ strokes }) {
  const corners = strokes
    .filter((stroke) => stroke.tool === 'brush')
    .map(getStrokeBounds)
    .flatMap(({ x, y, width, height }) => [x, y, x + width, y + height]);
  return corners.length > 0 ? getCoordinateBounds(corners) : createCenteredRect(0, 0);
}

function getSegmentDistance({ x, y }, startX, startY, endX, endY) {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const squaredLength = deltaX ** 2 + deltaY ** 2 || 1;
  const projection = ((x - startX) * deltaX + (y - startY) * deltaY) / squaredLength;
  const fraction = clampToRange(projection, { min: 0, max: 1 });
  return Math.hypot(x - startX - fraction * deltaX, y - startY - fraction * deltaY);
}

function isPointOnStroke(point, stroke, tolerance) {
  if (!isPointInRect(point, expandRect(getStrokeBounds(stroke), tolerance))) return false;
  const { points, size } = stroke;
  for (let end = 0; end < points.length; end += 2) {
    const start = Math.max(0, end - 2);
    const distance = getSegmentDistance(
      point,
      points[start],
      points[start + 1],
      points[end],
      points[end + 1],
    );
    if (distance <= size / 2 + tolerance) return true;
  }
  return false;
}

function containsPoint(point, { strokes }, tolerance) {
  const topStroke = strokes.findLast((stroke) =>
    isPointOnStroke(point, stroke, stroke.tool === 'brush' ? tolerance : 0),
  );
  return topStroke?.tool === 'brush';
}

function recordDrawing(props, pictures) {
  const { strokes } = props;
  const bounds = expandRect(getBounds(props), 1);
  const picture = recordPicture(bounds, (canvas) => {
    const drawStrokes = () => {
      for (const stroke of strokes) {
        drawStrokePath(canvas, pictures.getStrokePath(stroke.points), stroke);
      }
    };
    // The group confines the eraser to this drawing.
    const hasEraser = strokes.some((stroke) => stroke.tool === 'eraser');
    if (hasEraser) drawGroup(canvas, bounds, {}, drawStrokes);
    else drawStrokes();
  });
  const coordinateCount = strokes.reduce((sum, stroke) => sum + stroke.points.length, 0);
  return { picture, byteCount: coordinateCount * PATH_BYTES_PER_COORDINATE };
}

function drawDrawing(canvas, props, { pictures }) {
  if (!props.strokes.some((stroke) => stroke.tool === 'brush')) return;
  canvas.drawPicture(pictures.getEntry(props, () => recordDrawing(props, pictures)).picture);
}

export default { drawContent: drawDrawing, getBounds, getOverflow: () => 0, containsPoint };
