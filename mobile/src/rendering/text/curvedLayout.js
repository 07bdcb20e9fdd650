import {
  convertToPageSpace,
  createCenteredRect,
  getCorners,
  getEnclosingRect,
} from '../../document/geometry';
import { convertToDegrees } from '../../utils/math';
import { applyTransform, drawPathData } from '../skiaObjects';
import { layOutClusters } from './clusters';
import { getHighlightMetrics } from './highlight';

const UNWRAPPED_WIDTH = 100_000;
// In ems: the space between the two ends of a full circle.
const CLOSING_GAP = 0.3;

/**
 * Returns a function from a point of the straight paragraph to a transform on the arc. Lines are
 * concentric, and the innermost has the radius at which the longest line spans `curve` turns.
 */
function createArcMapping(lines, { curve, size }) {
  const longestLine = lines.reduce((longest, line) =>
    line.width > longest.width ? line : longest,
  );
  const centerX = longestLine.left + longestLine.width / 2;
  const innerBaseline = lines[curve > 0 ? lines.length - 1 : 0].baseline;
  // Negative when the text arches downward.
  const innerRadius = (Math.max(longestLine.width, 0) + CLOSING_GAP * size) / (2 * Math.PI * curve);

  return (x, baseline) => {
    const radius = innerRadius + innerBaseline - baseline;
    const angle = (x - centerX) / radius;
    return {
      x: radius * Math.sin(angle),
      y: innerRadius - radius * Math.cos(angle),
      rotation: convertToDegrees(angle),
      scale: 1,
      radius,
    };
  };
}

function formatLineArc(line, mapToArc) {
  const [start, ...ends] = [0, 0.25, 0.5, 0.75, 1].map((fraction) =>
    mapToArc(line.left + fraction * line.width, line.baseline),
  );
  const radius = Math.abs(start.radius);
  const arc = `A${radius} ${radius} 0 0 ${start.radius > 0 ? 1 : 0}`;
  return `M${start.x} ${start.y}${ends.map(({ x, y }) => `${arc} ${x} ${y}`).join('')}`;
}

/** Lays out text along an arc, without wrapping. See `layOutStraightText` for the interface. */
export function layOutCurvedText(props, createParagraph) {
  const paragraph = createParagraph(props, UNWRAPPED_WIDTH, {});
  const lines = paragraph.getLineMetrics();
  const mapToArc = createArcMapping(lines, props);
  const clusters = layOutClusters(paragraph, lines, props.text, mapToArc);
  const corners = clusters.flatMap(({ width, transform }) =>
    getCorners(createCenteredRect(width, 1.2 * props.size)).map((corner) =>
      convertToPageSpace(corner, transform),
    ),
  );
  const extent = getEnclosingRect([{ x: 0, y: 0 }, ...corners]);
  const bounds = createCenteredRect(extent.width, extent.height);
  const { baselineOffset, height } = getHighlightMetrics(props);

  function drawCentered(canvas, draw) {
    canvas.save();
    canvas.translate(bounds.x - extent.x, bounds.y - extent.y);
    draw();
    canvas.restore();
  }

  function drawGlyphs(canvas, style) {
    const paragraphsByText = new Map();
    for (const { text, transform } of clusters) {
      if (!paragraphsByText.has(text)) {
        const clusterProps = { ...props, text, align: 'left', letterSpacing: 0 };
        paragraphsByText.set(text, createParagraph(clusterProps, UNWRAPPED_WIDTH, style));
      }
      const clusterParagraph = paragraphsByText.get(text);
      const [{ width, baseline }] = clusterParagraph.getLineMetrics();
      drawCentered(canvas, () => {
        applyTransform(canvas, transform);
        clusterParagraph.paint(canvas, -width / 2, baselineOffset - baseline);
      });
    }
  }

  function drawHighlight(canvas) {
    const arcs = lines
      .filter((line) => line.width > 0)
      .map((line) => formatLineArc(line, mapToArc));
    drawCentered(canvas, () =>
      drawPathData(canvas, arcs.join(''), { color: props.highlightColor, strokeWidth: height }),
    );
  }

  const listClusters = () =>
    layOutClusters(paragraph, lines, props.text, (x, baseline) => {
      const point = mapToArc(x, baseline);
      return { ...point, x: point.x + bounds.x - extent.x, y: point.y + bounds.y - extent.y };
    });

  return { bounds, drawGlyphs, drawHighlight, listClusters };
}
