import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SCREEN_MARGIN = 16;
const CARD_GAP = 12;
const MIN_COLUMN_COUNT = 2;
const DEFAULT_COLUMN_WIDTH = 190;

/** The side padding of a list whose cards are centered in their columns. */
export const GRID_PADDING = SCREEN_MARGIN - CARD_GAP / 2;

/** Returns `{ columnCount, cardWidth }` for a grid as wide as the screen, up to `maxWidth`. */
export default function useGridLayout(
  preferredColumnWidth = DEFAULT_COLUMN_WIDTH,
  maxWidth = Infinity,
) {
  const insets = useSafeAreaInsets();
  const screenWidth = useWindowDimensions().width - insets.left - insets.right;
  const width = Math.min(screenWidth, maxWidth) - 2 * GRID_PADDING;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / preferredColumnWidth));
  return { columnCount, cardWidth: width / columnCount - CARD_GAP };
}
