import { DECORATIONS } from '../../../constants/decorations';
import { normalizeColor } from '../../../document/colors';
import { expandRect, getContainScale } from '../../../document/geometry';
import { recordPicture } from '../../skiaObjects';
import doodles from './doodles';
import fasteners from './fasteners';
import labels from './labels';
import nature from './nature';
import notes from './notes';
import tapes from './tapes';

// Bounds the number of repeats in a pattern.
const MAX_STRETCH = 8;

/** By decoration name: `draw(canvas, { width, height, color })`, with the origin at the top left. */
const ARTWORK = { ...tapes, ...notes, ...labels, ...fasteners, ...doodles, ...nature };

function getArtworkSize(decoration, layerSize) {
  const { width, height, isStretchable } = decoration;
  if (!isStretchable) return { width, height };
  const scale = getContainScale(decoration, layerSize);
  return {
    width: Math.round(Math.min(layerSize.width / scale, MAX_STRETCH * width)),
    height: Math.round(Math.min(layerSize.height / scale, MAX_STRETCH * height)),
  };
}

function recordDecoration(name, { width, height }, color) {
  const bounds = expandRect({ x: 0, y: 0, width, height }, 0.1 * Math.max(width, height));
  const draw = (canvas) => ARTWORK[name](canvas, { width, height, color: normalizeColor(color) });
  return { picture: recordPicture(bounds, draw) };
}

export function drawDecoration(canvas, { stickerId, w, h, color: layerColor }, pictures) {
  if (w === 0 || h === 0) return;
  const decoration = DECORATIONS[stickerId];
  const color = layerColor ?? decoration.color;
  const size = getArtworkSize(decoration, { width: w, height: h });
  const key = `${stickerId}/${color}/${size.width}x${size.height}`;
  const { picture } = pictures.getEntry(key, () => recordDecoration(decoration.name, size, color));
  canvas.save();
  canvas.translate(-w / 2, -h / 2);
  canvas.scale(w / size.width, h / size.height);
  canvas.drawPicture(picture);
  canvas.restore();
}
