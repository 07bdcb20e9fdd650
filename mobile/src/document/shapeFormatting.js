import { getShortSide } from './geometry';
import { getDefaultShapeSize } from './newLayers';

const LINEAR_SHAPES = ['line', 'arrow'];
// A fraction of the page's short side.
const DEFAULT_STROKE_WIDTH = 0.01;

/** The size is kept, except for the height of a shape that becomes or was a line or an arrow. */
export function getShapeChanges(props, shape, pageSize) {
  const keepsHeight =
    shape === props.shape || ![props.shape, shape].some((name) => LINEAR_SHAPES.includes(name));
  if (keepsHeight) return { shape };
  const { w, h } = getDefaultShapeSize(shape, pageSize);
  return { shape, h: (props.w * h) / w };
}

/** A stroke that has no width yet gets one, so that choosing its color shows it. */
export function getStrokeChanges(props, stroke, pageSize) {
  const strokeWidth =
    props.strokeWidth || Math.round(getShortSide(pageSize) * DEFAULT_STROKE_WIDTH);
  return stroke ? { stroke, strokeWidth } : { strokeWidth: 0 };
}

/** Without its fill, a shape that has no stroke would be invisible, so the fill becomes its stroke. */
export function getFillChanges(props, fill, pageSize) {
  const hasStroke = props.stroke !== null && props.strokeWidth > 0;
  return fill || hasStroke ? { fill } : { fill, ...getStrokeChanges(props, props.fill, pageSize) };
}
