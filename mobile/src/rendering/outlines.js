// Each `get…Outline` function returns SVG path data that fills a rectangle.

const STAR_INNER_RADIUS = 0.46;
const ARROW_SHAFT_FRACTION = 0.36;

export function formatPolygon(points) {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

export function getRectangleOutline({ x, y, width, height }) {
  return `M${x} ${y}H${x + width}V${y + height}H${x}Z`;
}

export function getRoundedOutline(rect, cornerRadius) {
  const { x, y, width, height } = rect;
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  if (radius <= 0) return getRectangleOutline(rect);
  const [right, bottom] = [x + width, y + height];
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${right - radius}${arc} ${right} ${y + radius}`,
    `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
    `H${x + radius}${arc} ${x} ${bottom - radius}`,
    `V${y + radius}${arc} ${x + radius} ${y}Z`,
  ].join('');
}

export function getEllipseOutline({ x, y, width, height }) {
  const centerY = y + height / 2;
  const arc = `A${width / 2} ${height / 2} 0 0 1`;
  return `M${x} ${centerY}${arc} ${x + width} ${centerY}${arc} ${x} ${centerY}Z`;
}

export function getArchOutline({ x, y, width, height }) {
  const rise = Math.min(width / 2, height);
  const arc = `A${width / 2} ${rise} 0 0 1 ${x + width} ${y + rise}`;
  return `M${x} ${y + height}V${y + rise}${arc}V${y + height}Z`;
}

export function getTriangleOutline({ x, y, width, height }) {
  return `M${x + width / 2} ${y}L${x + width} ${y + height}H${x}Z`;
}

export function getStarOutline({ x, y, width, height }) {
  // The extent of a five-pointed star of radius 1.
  const unitWidth = 2 * Math.sin((2 * Math.PI) / 5);
  const unitHeight = 1 + Math.cos(Math.PI / 5);
  return formatPolygon(
    Array.from({ length: 10 }, (_, index) => {
      const radius = index % 2 === 0 ? 1 : STAR_INNER_RADIUS;
      const angle = (index * Math.PI) / 5;
      return {
        x: x + width * (0.5 + (radius * Math.sin(angle)) / unitWidth),
        y: y + (height * (1 - radius * Math.cos(angle))) / unitHeight,
      };
    }),
  );
}

export function getHeartOutline({ x, y, width, height }) {
  const formatPoint = (u, v) => `${x + u * width} ${y + v * height}`;
  return [
    `M${formatPoint(0.5, 0.16)}`,
    `C${formatPoint(0.55, 0.06)} ${formatPoint(0.63, 0)} ${formatPoint(0.73, 0)}`,
    `C${formatPoint(0.89, 0)} ${formatPoint(1, 0.14)} ${formatPoint(1, 0.31)}`,
    `C${formatPoint(1, 0.6)} ${formatPoint(0.7, 0.83)} ${formatPoint(0.5, 1)}`,
    `C${formatPoint(0.3, 0.83)} ${formatPoint(0, 0.6)} ${formatPoint(0, 0.31)}`,
    `C${formatPoint(0, 0.14)} ${formatPoint(0.11, 0)} ${formatPoint(0.27, 0)}`,
    `C${formatPoint(0.37, 0)} ${formatPoint(0.45, 0.06)} ${formatPoint(0.5, 0.16)}Z`,
  ].join('');
}

export function getArrowOutline({ x, y, width, height }) {
  const headX = x + width - Math.min(0.85 * height, width / 2);
  const centerY = y + height / 2;
  const halfShaft = (height * ARROW_SHAFT_FRACTION) / 2;
  return formatPolygon([
    { x, y: centerY - halfShaft },
    { x: headX, y: centerY - halfShaft },
    { x: headX, y },
    { x: x + width, y: centerY },
    { x: headX, y: y + height },
    { x: headX, y: centerY + halfShaft },
    { x, y: centerY + halfShaft },
  ]);
}
