import { StrokeJoin } from '@shopify/react-native-skia';

import { getCorners } from '../../document/geometry';
import { getBorderBounds } from '../../document/photoBorders';
import { getDistance } from '../../utils/math';
import { getRoundedOutline } from '../outlines';
import { drawPathData } from '../skiaObjects';
import { getMaskOutline, getTornOutline } from './masks';

// Multiples of `borderWidth`.
const PERFORATION_PITCH = 1.1;
const PERFORATION_RADIUS = 0.34;

const MAX_PERFORATIONS_PER_EDGE = 200;

function formatPerforatedEdge(start, end, borderWidth) {
  const length = getDistance(start, end);
  const radius = PERFORATION_RADIUS * borderWidth;
  const intervalCount = Math.min(
    Math.round(length / (PERFORATION_PITCH * borderWidth)),
    MAX_PERFORATIONS_PER_EDGE,
  );
  const formatPoint = (distance) => {
    const fraction = distance / length;
    return `${start.x + (end.x - start.x) * fraction} ${start.y + (end.y - start.y) * fraction}`;
  };
  const notches = Array.from({ length: intervalCount - 1 }, (_, index) => {
    const center = ((index + 1) * length) / intervalCount;
    const arc = `A${radius} ${radius} 0 0 0 ${formatPoint(center + radius)}`;
    return `L${formatPoint(center - radius)}${arc}`;
  });
  return `${notches.join('')}L${end.x} ${end.y}`;
}

export function getStampOutline(bounds, borderWidth) {
  const corners = getCorners(bounds);
  const edges = corners.map((corner, index) =>
    formatPerforatedEdge(corner, corners[(index + 1) % 4], borderWidth),
  );
  return `M${bounds.x} ${bounds.y}${edges.join('')}Z`;
}

/** Draws the border as a card behind the photo, so that no seam shows between the two. */
export function drawBorder(canvas, props) {
  const { border, borderWidth, borderColor: color, mask } = props;
  if (border === 'none' || borderWidth === 0) return;
  const bounds = getBorderBounds(props);
  if (border === 'instant') {
    drawPathData(canvas, getRoundedOutline(bounds, borderWidth / 5), { color });
  } else if (border === 'stamp') {
    drawPathData(canvas, getStampOutline(bounds, borderWidth), { color });
  } else if (mask === 'torn') {
    // A wide stroke would smooth the tear.
    drawPathData(canvas, getTornOutline(bounds), { color });
  } else {
    const outline = getMaskOutline(props);
    const strokeJoin = mask === 'star' || mask === 'heart' ? StrokeJoin.Round : StrokeJoin.Miter;
    drawPathData(canvas, outline, { color });
    drawPathData(canvas, outline, { color, strokeWidth: 2 * borderWidth, strokeJoin });
  }
}
