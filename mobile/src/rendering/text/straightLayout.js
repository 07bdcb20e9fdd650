import { createCenteredRect } from '../../document/geometry';
import { getRoundedOutline } from '../outlines';
import { drawPathData } from '../skiaObjects';
import { layOutClusters } from './clusters';
import { getHighlightMetrics } from './highlight';
import { getTrailingSpacing } from './paragraph';

// Text without a `boxWidth` wraps at this fraction of the page's width, which leaves a margin.
const PAGE_WRAP_FRACTION = 0.92;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };
// Multiples of the letter spacing. Skia indents a left-aligned line by half of it.
const SPACING_CORRECTIONS = { left: -0.5, center: 0.5, right: 1 };

/**
 * Lays out wrapped text around the origin.
 *
 * @param {object} props Text props.
 * @param {(props: object, wrapWidth: number, style: object) => object} createParagraph
 * @param {number} pageWidth Sets the wrap width when `props.boxWidth` is null.
 * @returns {{ bounds: object, drawGlyphs: Function, drawHighlight: Function, listClusters: Function }}
 */
export function layOutStraightText(props, createParagraph, pageWidth) {
  const wrapWidth = props.boxWidth ?? pageWidth * PAGE_WRAP_FRACTION;
  const paragraph = createParagraph(props, wrapWidth, {});
  const spacing = getTrailingSpacing(props);
  const width = props.boxWidth ?? Math.max(paragraph.getLongestLine() - spacing, props.size / 4);
  const bounds = createCenteredRect(width, paragraph.getHeight());
  const left =
    bounds.x -
    (wrapWidth - width) * ALIGNMENT_FRACTIONS[props.align] +
    spacing * SPACING_CORRECTIONS[props.align];

  function drawHighlight(canvas) {
    const { height, padding, cornerRadius, baselineOffset } = getHighlightMetrics(props);
    const outlines = paragraph
      .getLineMetrics()
      .filter((line) => line.width > 0)
      .map((line) => ({
        x: left + line.left - padding,
        y: bounds.y + line.baseline - baselineOffset - height / 2,
        width: line.width - spacing + 2 * padding,
        height,
      }))
      .map((rect) => getRoundedOutline(rect, cornerRadius));
    // One path, so that a translucent color is even where lines overlap.
    drawPathData(canvas, outlines.join(''), { color: props.highlightColor });
  }

  const listClusters = () =>
    layOutClusters(paragraph, paragraph.getLineMetrics(), props.text, (x, baseline) => ({
      x: left + x,
      y: bounds.y + baseline - getHighlightMetrics(props).baselineOffset,
      rotation: 0,
      scale: 1,
    }));

  return {
    bounds,
    drawHighlight,
    listClusters,
    drawGlyphs: (canvas, style) =>
      createParagraph(props, wrapWidth, style).paint(canvas, left, bounds.y),
  };
}
