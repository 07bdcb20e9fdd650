import { useWindowDimensions } from 'react-native';

const MAX_WINDOW_HEIGHT = 480;
const MIN_WINDOW_WIDTH = 560;
const WIDTH_FRACTION = 0.45;
const MIN_SHEET_WIDTH = 320;

/**
 * On a phone in landscape, a tool's sheet is beside the canvas, because below it neither would have
 * enough height. Returns the sheet's width in such a window, and 0 in any other.
 */
export default function useSideSheetWidth() {
  const { width, height } = useWindowDimensions();
  if (height > MAX_WINDOW_HEIGHT || width < MIN_WINDOW_WIDTH) return 0;
  return Math.max(MIN_SHEET_WIDTH, Math.round(width * WIDTH_FRACTION));
}
