import { StrokeJoin } from '@shopify/react-native-skia';

import { createCenteredRect } from '../../document/geometry';
import {
  getArrowOutline,
  getEllipseOutline,
  getRectangleOutline,
  getRoundedOutline,
  getStarOutline,
  getTriangleOutline,
} from '../outlines';
import { drawPathData } from '../skiaObjects';
import { drawQrCode } from './qrCode';

const CORNER_RADIUS_FRACTION = 0.2;

const SHAPE_OUTLINES = {
  rectangle: getRectangleOutline,
  'rounded-rectangle': (rect) =>
    getRoundedOutline(rect, CORNER_RADIUS_FRACTION * Math.min(rect.width, rect.height)),
  ellipse: getEllipseOutline,
  triangle: getTriangleOutline,
  star: getStarOutline,
  line: (rect) => getRoundedOutline(rect, rect.height / 2),
  arrow: getArrowOutline,
};

const getStrokeWidth = (props) => (props.stroke ? props.strokeWidth : 0);

function getBounds(props) {
  const strokeWidth = getStrokeWidth(props);
  return createCenteredRect(Math.max(props.w, strokeWidth), Math.max(props.h, strokeWidth));
}

function drawShape(canvas, props, resources) {
  if (props.shape === 'qr-code') {
    drawQrCode(canvas, props, resources);
    return;
  }
  // The outline is inset, so that the stroke stays inside the bounds.
  const strokeWidth = getStrokeWidth(props);
  const { width, height } = getBounds(props);
  const outline = SHAPE_OUTLINES[props.shape](
    createCenteredRect(width - strokeWidth, height - strokeWidth),
  );
  if (props.fill) drawPathData(canvas, outline, { color: props.fill });
  if (strokeWidth > 0) {
    const strokeJoin = props.shape === 'rectangle' ? StrokeJoin.Miter : StrokeJoin.Round;
    drawPathData(canvas, outline, { color: props.stroke, strokeWidth, strokeJoin });
  }
}

export default { drawContent: drawShape, getBounds, getOverflow: () => 0 };
