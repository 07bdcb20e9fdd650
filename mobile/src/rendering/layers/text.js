import { createCenteredRect, expandRect } from '../../document/geometry';
import { drawWithShadow } from '../shadow';
import { recordPicture, runWithDisposal } from '../skiaObjects';
import { layOutCurvedText } from '../text/curvedLayout';
import { createParagraph } from '../text/paragraph';
import { layOutStraightText } from '../text/straightLayout';

// A flatter arc looks straight, and its radius exceeds the precision of Skia's floats.
const MIN_CURVE = 0.001;

/** The swashes of a script font reach up to an em beyond the line box. */
const getOverflow = (props) => 1.25 * props.size + props.outlineWidth;

function getShadow({ size }) {
  return { offsetX: 0.03 * size, offsetY: 0.05 * size, sigma: 0.04 * size, color: '#00000080' };
}

function drawLayout(canvas, layout, props, paintBounds) {
  const drawGlyphs = () => {
    if (props.outlineColor && props.outlineWidth > 0) {
      // The fill covers the inner half of the stroke.
      layout.drawGlyphs(canvas, { color: props.outlineColor, strokeWidth: 2 * props.outlineWidth });
    }
    layout.drawGlyphs(canvas, { color: props.color });
  };
  if (props.highlightColor) layout.drawHighlight(canvas);
  if (props.shadow) drawWithShadow(canvas, paintBounds, getShadow(props), drawGlyphs);
  else drawGlyphs();
}

function layOutText(props, { fonts, project }, track) {
  const createTrackedParagraph = (textProps, wrapWidth, style) =>
    track(createParagraph(textProps, { fonts, wrapWidth, style }));
  const text = props.text.replace(/\r\n?/g, '\n');
  const layout =
    Math.abs(props.curve) < MIN_CURVE
      ? layOutStraightText({ ...props, text }, createTrackedParagraph, project.width)
      : layOutCurvedText({ ...props, text }, createTrackedParagraph);
  return { ...layout, text };
}

/** Returns the drawn `text`, and its `clusters` in layer space. The fonts must be loaded. */
export function measureClusters(props, resources) {
  return runWithDisposal((track) => {
    const { text, listClusters } = layOutText(props, resources, track);
    return { text, clusters: listClusters() };
  });
}

function recordText(props, resources) {
  return runWithDisposal((track) => {
    const layout = layOutText(props, resources, track);
    const paintBounds = expandRect(layout.bounds, getOverflow(props));
    const picture = recordPicture(paintBounds, (canvas) =>
      drawLayout(canvas, layout, props, paintBounds),
    );
    return { picture, bounds: layout.bounds };
  });
}

/** Returns `{ picture, bounds }`, or null for blank text and before any font has loaded. */
function getRecording(props, resources) {
  const fontNames = resources.fonts.listLoadedNames(props);
  if (fontNames.length === 0 || props.text.trim() === '') return null;
  const version = `${resources.project.width},${fontNames}`;
  return resources.pictures.getEntry(props, () => recordText(props, resources), version);
}

function getBounds(props, resources) {
  return (
    getRecording(props, resources)?.bounds ??
    createCenteredRect(props.boxWidth ?? props.size, props.size * props.lineHeight)
  );
}

function drawText(canvas, props, resources) {
  const recording = getRecording(props, resources);
  if (recording) canvas.drawPicture(recording.picture);
}

export default { drawContent: drawText, getBounds, getOverflow };
