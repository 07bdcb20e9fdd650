// A uniformly scaled design leaves spare length along one axis of its new page. That length goes
// into the margins and gaps that run across the whole design, in proportion to their sizes, so rows
// and columns stay aligned and nothing collides. A span is `{ start, end }` in fractions of the axis.
import { getCorners, getEnclosingRect, getPageRect, getShortSide } from './geometry';

// Fractions of the page's short side.
const GROUP_DISTANCE = 0.025;
const MAX_CORNER_MARGIN = 0.15;
const MAX_CORNER_GROUP_SIDE = 0.4;

// A band that covers this fraction of its section is centered in it.
const CENTERED_BAND_LENGTH = 0.6;

const getSum = (values) => values.reduce((sum, value) => sum + value, 0);

function getRectDistance(first, second) {
  return Math.max(
    first.x - second.x - second.width,
    second.x - first.x - first.width,
    first.y - second.y - second.height,
    second.y - first.y - first.height,
  );
}

/** Merges `{ layers, rect }` groups until none are within `distance`: a photo and its tape, say. */
function mergeGroups(groups, distance) {
  const separateGroups = [];
  const pendingGroups = [...groups];
  while (pendingGroups.length > 0) {
    const group = pendingGroups.pop();
    const index = separateGroups.findIndex(
      ({ rect }) => getRectDistance(rect, group.rect) <= distance,
    );
    if (index === -1) {
      separateGroups.push(group);
    } else {
      const [neighbor] = separateGroups.splice(index, 1);
      const rect = getEnclosingRect([group.rect, neighbor.rect].flatMap(getCorners));
      pendingGroups.push({ layers: [...group.layers, ...neighbor.layers], rect });
    }
  }
  return separateGroups;
}

/** Whether a small group, such as a logo, is closer to two page edges than to any other group. */
function isCornerGroup({ rect }, groups, pageSize) {
  const shortSide = getShortSide(pageSize);
  const margin = Math.max(
    Math.min(rect.x, pageSize.width - rect.x - rect.width),
    Math.min(rect.y, pageSize.height - rect.y - rect.height),
  );
  return (
    margin <= MAX_CORNER_MARGIN * shortSide &&
    Math.max(rect.width, rect.height) <= MAX_CORNER_GROUP_SIDE * shortSide &&
    groups.every((other) => other.rect === rect || getRectDistance(rect, other.rect) > margin)
  );
}

/** Returns the fraction of the section's spare length that goes before `band`. */
function getLeadingFraction(band, section, bands) {
  const getFreeLength = (start, end) =>
    end -
    start -
    getSum(
      bands.map((other) => Math.max(0, Math.min(other.end, end) - Math.max(other.start, start))),
    );
  const [bandLength, sectionLength] = [band.end - band.start, section.end - section.start];
  const isAlone = bands.every(
    (other) => other === band || other.end <= section.start || other.start >= section.end,
  );
  if (isAlone && bandLength >= CENTERED_BAND_LENGTH * sectionLength) return 0.5;
  return getFreeLength(section.start, band.start) / getFreeLength(section.start, section.end);
}

/**
 * Returns the fraction of the page's spare length that goes before `span`. Panel edges divide the
 * axis into sections. A span stays in its section, or on the edge that it crosses.
 */
function getOffsetFraction(span, panelEdges, getSectionFraction) {
  const crossedEdges = panelEdges.filter((edge) => edge > span.start && edge < span.end);
  if (crossedEdges.length > 0) return getSum(crossedEdges) / crossedEdges.length;
  const start = Math.max(0, ...panelEdges.filter((edge) => edge <= span.start));
  const end = Math.min(1, ...panelEdges.filter((edge) => edge >= span.end));
  return start + (end - start) * getSectionFraction({ start, end });
}

/**
 * Returns `{ layers, offsetFraction }` for each set of layers that move together.
 *
 * @param {{ layer: object, rect: object }[]} items The layers other than panels.
 * @param {{ position: 'x' | 'y', length: 'width' | 'height' }} axis The axis with spare length.
 */
export function distributeSpareLength(items, panelRects, pageSize, { position, length }) {
  const getSpan = (rect) => ({
    start: rect[position] / pageSize[length],
    end: (rect[position] + rect[length]) / pageSize[length],
  });
  const extendAcrossPage = ({ layers, rect }) => {
    const pageRect = getPageRect(pageSize);
    return { layers, rect: { ...pageRect, [position]: rect[position], [length]: rect[length] } };
  };
  const convertToSpan = ({ layers, rect }) => ({ layers, ...getSpan(rect) });

  const distance = GROUP_DISTANCE * getShortSide(pageSize);
  const groups = mergeGroups(
    items.map(({ layer, rect }) => ({ layers: [layer], rect })),
    distance,
  );
  const cornerGroups = groups.filter((group) => isCornerGroup(group, groups, pageSize));
  const bands = mergeGroups(
    groups.filter((group) => !cornerGroups.includes(group)).map(extendAcrossPage),
    distance,
  ).map(convertToSpan);

  const panelEdges = panelRects.map(getSpan).flatMap(({ start, end }) => [start, end]);
  const createMove = (span, getSectionFraction) => ({
    layers: span.layers,
    offsetFraction: getOffsetFraction(span, panelEdges, getSectionFraction),
  });
  return [
    ...cornerGroups
      .map(convertToSpan)
      .map((span) => createMove(span, () => Math.round((span.start + span.end) / 2))),
    ...bands.map((band) => createMove(band, (section) => getLeadingFraction(band, section, bands))),
  ];
}
