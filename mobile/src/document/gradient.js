import { clampToRange, convertToRadians } from '../utils/math';

/** As in CSS, the gradient's line is long enough for opposite corners to get the two colors. */
export function getGradientLine({ angle }, { width, height }) {
  const cosine = Math.cos(convertToRadians(angle));
  const sine = Math.sin(convertToRadians(angle));
  const halfLength = (Math.abs(width * cosine) + Math.abs(height * sine)) / 2;
  return {
    start: { x: width / 2 - halfLength * cosine, y: height / 2 - halfLength * sine },
    end: { x: width / 2 + halfLength * cosine, y: height / 2 + halfLength * sine },
  };
}

/** Returns 0 where the page has the gradient's `color`, and 1 where it has its `endColor`. */
export function getGradientFraction(gradient, pageSize, point) {
  const { start, end } = getGradientLine(gradient, pageSize);
  const x = end.x - start.x;
  const y = end.y - start.y;
  const fraction = ((point.x - start.x) * x + (point.y - start.y) * y) / (x ** 2 + y ** 2);
  return clampToRange(fraction, { min: 0, max: 1 });
}
