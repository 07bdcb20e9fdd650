import { BlendMode } from '@shopify/react-native-skia';

import { WHITE } from '../../constants/swatches';
import { convertToLayerSpace, expandRect, getCorners, getPageRect } from '../../document/geometry';
import { FULL_CROP } from '../../document/layerSchema';
import { renderImage } from '../../rendering';
import { getLayerOverflow } from '../../rendering/layers';
import { formatPolygon } from '../../rendering/outlines';
import { getMaskOutline } from '../../rendering/photo/masks';
import { drawPhotoPixels } from '../../rendering/photo/photoPixels';
import { listLayerRequests } from '../../rendering/photo/photoRequests';
import { getSourceScale } from '../../rendering/photo/sourceMatrix';
import { drawGroup, drawPathData, drawRect } from '../../rendering/skiaObjects';

// In pixels of the new image: how far beyond an edge bilinear sampling reads.
const SAMPLING_MARGIN = 1.5;
// Keeps a floating-point error from adding a row of pixels.
const ROUNDING_TOLERANCE = 1e-6;
// These stay parameters of the layer, so they are not drawn into its new image.
const NEUTRAL_PROPS = {
  crop: FULL_CROP,
  rotation90: 0,
  flipped: false,
  mask: 'none',
  filter: 'none',
  brightness: 0,
  contrast: 0,
  saturation: 0,
};

/**
 * Returns, for one axis of the resampled source, its `sourceLength`, the whole pixels from `start`
 * over `length` that the box shows, and the box's exact position in them as crop fractions.
 */
function measureAxis(sourceLength, centerFraction, shownFraction) {
  const shownStart = Math.max(0, centerFraction - shownFraction / 2) * sourceLength;
  const shownLength = shownFraction * sourceLength;
  const start = Math.floor(shownStart + ROUNDING_TOLERANCE);
  const length = Math.max(1, Math.ceil(shownStart + shownLength - ROUNDING_TOLERANCE) - start);
  const cropStart = Math.max(0, shownStart - start) / length;
  return { sourceLength, start, length, cropStart, cropLength: Math.min(1, shownLength / length) };
}

function measureShownSource({ props, scale }) {
  const { crop, sourceWidth, sourceHeight } = props;
  const sourceScale = getSourceScale(props);
  const resampleScale = Math.min(1, sourceScale * scale);
  const [width, height] = props.rotation90 % 2 === 0 ? [props.w, props.h] : [props.h, props.w];
  const measureSide = (side, center, boxSide) =>
    measureAxis(
      Math.max(1, Math.ceil(side * resampleScale - ROUNDING_TOLERANCE)),
      center,
      boxSide / sourceScale / side,
    );
  return {
    columns: measureSide(sourceWidth, crop.x + crop.w / 2, width),
    rows: measureSide(sourceHeight, crop.y + crop.h / 2, height),
    // Layer pixels per pixel of the new image.
    pixelSize: sourceScale / resampleScale,
  };
}

function drawSource(canvas, props, { columns, rows }, getPhoto) {
  const { sourceWidth: w, sourceHeight: h } = props;
  canvas.save();
  canvas.translate(columns.sourceLength / 2 - columns.start, rows.sourceLength / 2 - rows.start);
  canvas.scale(columns.sourceLength / w, rows.sourceLength / h);
  drawPhotoPixels(canvas, { ...props, ...NEUTRAL_PROPS, w, h }, getPhoto);
  canvas.restore();
}

/** Blends white into every pixel outside `outline`, which is SVG path data in layer space. */
function blendOutside(canvas, props, { columns, rows, pixelSize }, { outline, blendMode }) {
  const imageRect = { x: 0, y: 0, width: columns.length, height: rows.length };
  const getCenter = ({ length, cropStart, cropLength }) => length * (cropStart + cropLength / 2);
  drawGroup(canvas, imageRect, { blendMode }, () => {
    drawRect(canvas, imageRect, { color: WHITE });
    canvas.translate(getCenter(columns), getCenter(rows));
    canvas.rotate(-90 * props.rotation90, 0, 0);
    canvas.scale((props.flipped ? -1 : 1) / pixelSize, 1 / pixelSize);
    const strokeWidth = 2 * SAMPLING_MARGIN * pixelSize;
    drawPathData(canvas, outline, { blendMode: BlendMode.Clear });
    drawPathData(canvas, outline, { blendMode: BlendMode.Clear, strokeWidth });
  });
}

function getPageOutline(layer, project, margin) {
  const corners = getCorners(expandRect(getPageRect(project), margin));
  return formatPolygon(corners.map((corner) => convertToLayerSpace(corner, layer)));
}

/** JPEG has no transparency, so there the removed pixels become white instead. */
function listRemovals(layer, project, format) {
  const blendMode = format === 'jpeg' ? BlendMode.SrcOver : BlendMode.DstOut;
  const overflow = getLayerOverflow(layer) * layer.scale;
  return [
    { outline: getMaskOutline(layer.props), blendMode },
    { outline: getPageOutline(layer, project, overflow), blendMode },
    // Pixels just off the page cast a shadow or an outline onto it, so they keep their alpha.
    { outline: getPageOutline(layer, project, 0), blendMode: BlendMode.SrcATop },
  ];
}

/**
 * Resolves to `{ image, format, crop }`: a new source for a photo layer with only the pixels that
 * the layer draws on the page, at no more than one per page pixel. The caller disposes `image`.
 */
export async function renderTrimmedPhoto(layer, { photos, project }) {
  const { props } = layer;
  const isOpaque = props.currentPath.endsWith('.jpg') && props.maskStrokes.length === 0;
  const format = isOpaque ? 'jpeg' : 'png';
  const shownSource = measureShownSource(layer);
  const { columns, rows } = shownSource;
  const requests = listLayerRequests(layer, { pixelScale: 1, isExport: true });
  const lease = photos.leasePhotos(project.id, requests, { isCacheable: false });
  try {
    const [error] = await lease.loading;
    if (error) throw error;
    const image = renderImage({ width: columns.length, height: rows.length }, (canvas) => {
      drawSource(canvas, props, shownSource, lease.getPhoto);
      for (const removal of listRemovals(layer, project, format)) {
        blendOutside(canvas, props, shownSource, removal);
      }
    });
    const crop = {
      x: columns.cropStart,
      y: rows.cropStart,
      w: columns.cropLength,
      h: rows.cropLength,
    };
    return { image, format, crop };
  } finally {
    await lease.release();
  }
}
