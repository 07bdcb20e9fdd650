import { Skia } from '@shopify/react-native-skia';

import {
  convertToLayerSpace,
  createCenteredRect,
  getOverlapArea,
  isPointInRect,
} from '../../document/geometry';
import { isEmptyFrame } from '../../document/photoFrames';
import { isQrCode } from '../../document/qrCodeLayer';
import { createSurface } from '../../rendering/images';
import { drawLoadedLayer } from '../../rendering/offscreen';
import { runWithDisposal } from '../../rendering/skiaObjects';
import { ALPHA_CHANNEL, createPixelReader, getLayerRegion } from './pixelReader';
import { findReadableText } from './readableText';

// Text stays readable under a highlighter or translucent tape, whose alpha is lower.
const MIN_COVERING_ALPHA = 200;
const MIN_SHOWN_FRACTION = 0.25;
// The link of a QR code that no longer scans would reveal its address.
const MIN_SHOWN_QR_CODE_FRACTION = 0.95;
// The central fraction of a photo's width and height. Tape or a label on an edge stays outside it.
const INTERIOR_FRACTION = 0.76;
const SAMPLE_COUNT = 2048;
// The steps of the R2 low-discrepancy sequence. A grid would miss thin lines and outlines.
const SAMPLE_STEP = { x: 0.7548776662, y: 0.569840291 };

const hasAnnotation = ({ kind, link, note, props }) =>
  Boolean(kind === 'text' || link || note || props.description);

// A text layer with only emoji or symbols serves as a sticker.
const isCaption = ({ kind, props }) => kind === 'text' && /[\p{L}\p{N}]/u.test(props.text);

function listSamplePoints(region) {
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => ({
    x: region.x + ((index * SAMPLE_STEP.x) % 1) * region.width,
    y: region.y + ((index * SAMPLE_STEP.y) % 1) * region.height,
  }));
}

function createSurfaceReader(surface, region) {
  return runWithDisposal((track) => createPixelReader(track(surface.makeImageSnapshot()), region));
}

async function runWithSurface(size, task) {
  const surface = createSurface(size);
  try {
    surface.getCanvas().clear(Skia.Color('transparent'));
    return await task(surface);
  } finally {
    surface.dispose();
  }
}

/** Resolves to a sample of the points of `region` that the layer paints. */
function listPaintedPoints(layer, region, resources) {
  return runWithSurface(resources.project, async (surface) => {
    await drawLoadedLayer(surface.getCanvas(), layer, resources);
    const readChannel = createSurfaceReader(surface, region);
    const points = listSamplePoints(region);
    const paintedPoints = points.filter((point) => readChannel(point, ALPHA_CHANNEL) > 0);
    // A shape without fill or stroke is a link area of a flattened book.
    return paintedPoints.length === 0 && layer.kind === 'shape' ? points : paintedPoints;
  });
}

/** Resolves to whether layers other than captions cover any point of a photo's interior. */
async function isInteriorCovered({ layer, region }, upperEntries, resources) {
  const covers = upperEntries.filter(
    (entry) => !isCaption(entry.layer) && getOverlapArea(entry.region, region) > 0,
  );
  if (covers.length === 0) return false;
  const { w, h } = layer.props;
  const interior = createCenteredRect(INTERIOR_FRACTION * w, INTERIOR_FRACTION * h);

  return runWithSurface(resources.project, async (surface) => {
    for (const cover of covers) await drawLoadedLayer(surface.getCanvas(), cover.layer, resources);
    const readChannel = createSurfaceReader(surface, region);
    const isCoveredInteriorPoint = (point) =>
      readChannel(point, ALPHA_CHANNEL) >= MIN_COVERING_ALPHA &&
      isPointInRect(convertToLayerSpace(point, layer), interior);
    // Each cover is sampled on its own, so that a small sticker on a large photo is found.
    return covers.some((cover) => listSamplePoints(cover.region).some(isCoveredInteriorPoint));
  });
}

/** A description may name the person whose face is covered, so a covered photo has none. */
async function findShownDescription(entry, upperEntries, resources) {
  const { description } = entry.layer.props;
  return description && !(await isInteriorCovered(entry, upperEntries, resources))
    ? description
    : '';
}

/** @param {object} upperSurface Holds the layers above `layer`. */
async function inspectLayer({ layer, region }, resources, { upperSurface, pageImage }) {
  const readUpperChannel = createSurfaceReader(upperSurface, region);
  function isPointCovered(point) {
    const alpha = readUpperChannel(point, ALPHA_CHANNEL);
    const isOffPage = alpha === undefined;
    return isOffPage || alpha >= MIN_COVERING_ALPHA;
  }

  if (layer.kind === 'text') {
    const readPageChannel = createPixelReader(pageImage, region);
    const result = findReadableText(layer, resources, { isPointCovered, readPageChannel });
    return { layer, isShown: result.text !== '', ...result };
  }
  const points = await listPaintedPoints(layer, region, resources);
  const shownCount = points.filter((point) => !isPointCovered(point)).length;
  const minFraction = isQrCode(layer) ? MIN_SHOWN_QR_CODE_FRACTION : MIN_SHOWN_FRACTION;
  return { layer, isShown: shownCount > minFraction * points.length, text: '', concealedWords: [] };
}

/**
 * Resolves to `{ layer, isShown, text, concealedWords, description }`, bottom first, for each drawn
 * layer with text, a link, a note or a description.
 *
 * @param {object} pageImage The page as an SkImage at 1×, whose rendering loaded the fonts.
 */
export async function inspectLayers(page, pageImage, resources) {
  const entries = page.layers
    .filter((layer) => layer.visible && layer.opacity > 0 && !isEmptyFrame(layer))
    .map((layer) => ({ layer, region: getLayerRegion(layer, resources) }))
    .filter(({ region }) => region !== null);
  if (!entries.some(({ layer }) => hasAnnotation(layer))) return [];

  return runWithSurface(resources.project, async (upperSurface) => {
    const results = [];
    const upperEntries = [];
    // The combined alpha of layers does not depend on their order, so one pass from the top works.
    while (entries.length > 0) {
      const entry = entries.pop();
      if (hasAnnotation(entry.layer)) {
        results.unshift({
          ...(await inspectLayer(entry, resources, { upperSurface, pageImage })),
          description: await findShownDescription(entry, upperEntries, resources),
        });
      }
      upperEntries.push(entry);
      const canCoverAnnotation = entries.some(
        ({ layer, region }) => hasAnnotation(layer) && getOverlapArea(region, entry.region) > 0,
      );
      if (canCoverAnnotation)
        await drawLoadedLayer(upperSurface.getCanvas(), entry.layer, resources);
    }
    return results;
  });
}
