// The user crops the photo as it is shown: after `rotation90` and `flipped`. "Oriented" sizes and
// points are in pixels of that image, and a crop rectangle is the part of it that the box shows.
// Each `get…Changes` function returns the image props to change.
import { clampToRange } from '../utils/math';
import { getContainScale, getCorners, getCoverScale, getEnclosingRect } from './geometry';
import { FULL_CROP } from './layerSchema';
import { roundStoredValue } from './transform';

const FRACTION_RANGE = { min: 0, max: 1 };
const ASPECT_RATIO_TOLERANCE = 0.01;
const PIXEL_TOLERANCE = 0.01;

/** Turns a point of the unit square clockwise. */
function rotateUnitPoint({ x, y }, quarterTurnCount) {
  return quarterTurnCount === 0
    ? { x, y }
    : rotateUnitPoint({ x: 1 - y, y: x }, quarterTurnCount - 1);
}

function mirrorPoint({ x, y }, isMirrored) {
  return { x: isMirrored ? 1 - x : x, y };
}

function rotateSize({ width, height }, quarterTurnCount) {
  return quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
}

function getStoredCropSize({ crop, sourceWidth, sourceHeight, rotation90 }) {
  return rotateSize({ width: crop.w * sourceWidth, height: crop.h * sourceHeight }, rotation90);
}

export function getOrientedSize({ sourceWidth, sourceHeight, rotation90 }) {
  return rotateSize({ width: sourceWidth, height: sourceHeight }, rotation90);
}

/** Converts an oriented point to fractions of the source image. */
export function convertToSourcePoint({ x, y }, props) {
  const { width, height } = getOrientedSize(props);
  const point = mirrorPoint({ x: x / width, y: y / height }, props.flipped);
  return rotateUnitPoint(point, (4 - props.rotation90) % 4);
}

/** The stored `crop` covers the box, so the result is smaller where their proportions differ. */
export function getCropRect(props) {
  const { crop, rotation90, flipped, w, h } = props;
  const size = getOrientedSize(props);
  const sourceCenter = { x: crop.x + crop.w / 2, y: crop.y + crop.h / 2 };
  const center = mirrorPoint(rotateUnitPoint(sourceCenter, rotation90), flipped);
  const scale = getCoverScale(getStoredCropSize(props), { width: w, height: h });
  const [width, height] = [w / scale, h / scale];
  return {
    x: center.x * size.width - width / 2,
    y: center.y * size.height - height / 2,
    width,
    height,
  };
}

/** Whether the box has proportions of its own, as in a template or a collage, or a decoration. */
export function isFramed(props) {
  const { width, height } = getStoredCropSize(props);
  const aspectRatioError = Math.abs((width / height) * (props.h / props.w) - 1);
  return (
    aspectRatioError > ASPECT_RATIO_TOLERANCE || props.mask !== 'none' || props.border !== 'none'
  );
}

function convertToStoredCrop(cropRect, props) {
  const corners = getCorners(cropRect).map((corner) => convertToSourcePoint(corner, props));
  const { x, y, width, height } = getEnclosingRect(corners);
  const roundFraction = (value) => roundStoredValue(clampToRange(value, FRACTION_RANGE));
  return {
    x: roundFraction(x),
    y: roundFraction(y),
    w: roundFraction(width),
    h: roundFraction(height),
  };
}

function areRectsEqual(first, second) {
  return Object.keys(first).every((key) => Math.abs(first[key] - second[key]) < PIXEL_TOLERANCE);
}

/** The photo keeps its scale on the page, unless its box would then outgrow the page. */
function getBoxSize({ props, scale }, cropSize, pageSize) {
  const maxSize = {
    width: Math.max(props.w, pageSize.width / scale),
    height: Math.max(props.h, pageSize.height / scale),
  };
  const photoScale = Math.min(
    props.w / getCropRect(props).width,
    getContainScale(cropSize, maxSize),
  );
  return {
    w: roundStoredValue(cropSize.width * photoScale),
    h: roundStoredValue(cropSize.height * photoScale),
  };
}

/** Shows `cropRect`. Without `keepsFrame`, the box is cropped too. */
export function getCropChanges(layer, cropRect, pageSize, { keepsFrame }) {
  if (areRectsEqual(cropRect, getCropRect(layer.props))) return {};
  const crop = convertToStoredCrop(cropRect, layer.props);
  return keepsFrame ? { crop } : { crop, ...getBoxSize(layer, cropRect, pageSize) };
}

/** Turns the photo clockwise as it is shown. A mirrored source turns the other way for that. */
export function getRotationChanges({ rotation90, flipped, w, h }, { keepsFrame }) {
  const changes = { rotation90: (rotation90 + (flipped ? 3 : 1)) % 4 };
  return keepsFrame ? changes : { ...changes, w: h, h: w };
}

export function getCropResetChanges(layer, pageSize, { keepsFrame }) {
  const changes = { crop: FULL_CROP, rotation90: 0, flipped: false };
  const sourceSize = { width: layer.props.sourceWidth, height: layer.props.sourceHeight };
  return keepsFrame ? changes : { ...changes, ...getBoxSize(layer, sourceSize, pageSize) };
}
