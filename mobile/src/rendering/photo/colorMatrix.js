// A color transform is three rows of `[red, green, blue, offset]`, for channel values in 0–1.

const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722];

function createGain([red, green, blue], offsets = [0, 0, 0]) {
  return [
    [red, 0, 0, offsets[0]],
    [0, green, 0, offsets[1]],
    [0, 0, blue, offsets[2]],
  ];
}

const createLevels = (gain, offset) => createGain([gain, gain, gain], [offset, offset, offset]);

const IDENTITY = createLevels(1, 0);
const GRAYSCALE = IDENTITY.map(() => [...LUMA_WEIGHTS, 0]);

function interpolateTransforms(start, end, fraction) {
  return start.map((row, rowIndex) =>
    row.map((value, column) => value + (end[rowIndex][column] - value) * fraction),
  );
}

/** Returns the transform that applies `transforms` from first to last. */
function composeTransforms(...transforms) {
  return transforms.reduce((first, second) =>
    second.map(([red, green, blue, offset]) =>
      [0, 0, 0, offset].map(
        (base, column) =>
          base + red * first[0][column] + green * first[1][column] + blue * first[2][column],
      ),
    ),
  );
}

const createSaturation = (factor) => interpolateTransforms(GRAYSCALE, IDENTITY, factor);
const createContrast = (factor) => createLevels(factor, (1 - factor) / 2);

const FILTER_TRANSFORMS = {
  none: IDENTITY,
  mono: composeTransforms(GRAYSCALE, createContrast(1.12)),
  sepia: composeTransforms(GRAYSCALE, createGain([1.02, 0.96, 0.85], [0.08, 0.01, -0.04])),
  vivid: composeTransforms(createSaturation(1.45), createContrast(1.1)),
  fade: composeTransforms(createSaturation(0.72), createGain([0.8, 0.8, 0.77], [0.17, 0.16, 0.17])),
  cool: createGain([0.92, 0.99, 1.06], [-0.01, 0.01, 0.05]),
  warm: createGain([1.08, 1, 0.86], [0.04, 0.015, 0]),
};

/** Returns Skia's 4×5 matrix for the filter and adjustments, or null when they change nothing. */
export function getColorMatrix({ filter, filterStrength, brightness, contrast, saturation }) {
  if (filter === 'none' && brightness === 0 && contrast === 0 && saturation === 0) return null;
  const transform = composeTransforms(
    createLevels(1 + 0.6 * brightness, 0.1 * Math.max(brightness, 0)),
    createContrast(2 ** contrast),
    createSaturation(1 + saturation),
    interpolateTransforms(IDENTITY, FILTER_TRANSFORMS[filter], filterStrength),
  );
  const colorRows = transform.flatMap(([red, green, blue, offset]) => [
    red,
    green,
    blue,
    0,
    offset,
  ]);
  return [...colorRows, 0, 0, 0, 1, 0];
}
