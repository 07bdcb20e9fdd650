import { ClipOp, Skia } from '@shopify/react-native-skia';

import {
  convertToPageSpace,
  createCenteredRect,
  expandRect,
  getCorners,
} from '../document/geometry';
import { formatPolygon } from './outlines';

// In output pixels: the band along a layer's edge that anti-aliasing can leave translucent.
const EDGE_MARGIN = 2;

function hasOpaqueBox({ kind, opacity, props }) {
  if (opacity < 1) return false;
  if (kind === 'shape') {
    const colors = props.strokeWidth > 0 ? [props.fill, props.stroke] : [props.fill];
    return (
      props.shape === 'rectangle' && colors.every((color) => color && Skia.Color(color)[3] === 1)
    );
  }
  // An asset's extension follows from its content, and JPEG has no transparency.
  return (
    kind === 'image' &&
    props.currentPath?.endsWith('.jpg') &&
    props.mask === 'none' &&
    props.maskStrokes.length === 0
  );
}

/**
 * Runs `draw` without the pixels that opaque layers among `upperLayers` will cover. Sampling
 * photos is the costliest part of drawing a page, and this skips the samples that nobody sees.
 *
 * @param {number} pixelScale Output pixels per page pixel.
 */
export function drawUnoccluded(canvas, upperLayers, pixelScale, draw) {
  const polygons = upperLayers.filter(hasOpaqueBox).flatMap((layer) => {
    const margin = EDGE_MARGIN / (pixelScale * layer.scale);
    const box = expandRect(createCenteredRect(layer.props.w, layer.props.h), -margin);
    if (box.width <= 0 || box.height <= 0) return [];
    return formatPolygon(getCorners(box).map((corner) => convertToPageSpace(corner, layer)));
  });
  const path = Skia.Path.MakeFromSVGString(polygons.join(''));
  canvas.save();
  canvas.clipPath(path, ClipOp.Difference, false);
  path.dispose();
  draw();
  canvas.restore();
}
