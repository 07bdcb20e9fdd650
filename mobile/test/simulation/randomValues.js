import { createRandom, shuffleItems } from '../../src/utils/random';

const TEXT_SAMPLES = ['Summer', 'Café 🎉 ', 'مرحبا 123 ', '日本語', '"\\/<%_ ', 'W'];

/** Seeded values. Half of all numbers are a limit of their range. */
export function createRandomValues(seed) {
  const getFraction = createRandom(seed);
  const pickIndex = (length) => Math.floor(getFraction() * length);
  const pickItem = (items) => items[pickIndex(items.length)];
  const pickBoolean = (probability = 0.5) => getFraction() < probability;
  const pickNumber = (min, max) =>
    pickBoolean() ? pickItem([min, max]) : min + getFraction() * (max - min);
  const pickInteger = (min, max) => Math.round(pickNumber(min, max));

  return {
    pickBoolean,
    pickIndex,
    pickInteger,
    pickItem,
    pickNumber,
    pickItems: (items, count) => shuffleItems(items, getFraction).slice(0, count),
    pickColor: () => `#${pickIndex(0x1000000).toString(16).padStart(6, '0').toUpperCase()}`,
    /** A finger reaches well past the page when the canvas is zoomed out. */
    pickPoint({ width, height }) {
      const reach = Math.max(width, height) * pickItem([0.2, 2]);
      return {
        x: width / 2 + pickNumber(-reach, reach),
        y: height / 2 + pickNumber(-reach, reach),
      };
    },
    /** A text of `maxLength` can end inside a surrogate pair, as it does in a text field. */
    pickText(maxLength) {
      const sample = pickItem(TEXT_SAMPLES);
      return pickBoolean(0.1) ? sample.repeat(maxLength).slice(0, maxLength) : sample;
    },
  };
}
