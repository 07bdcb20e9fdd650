import Svg, { Path } from 'react-native-svg';

import useThemeColors from '../../hooks/useThemeColors';

// Stroked paths on a 24 by 24 grid.
const GLYPH_PATHS = {
  'align-left': 'M4 3v18M8 6h12v4H8zM8 14h7v4H8z',
  'align-center': 'M12 3v3M12 10v4M12 18v3M5 6h14v4H5zM8 14h8v4H8z',
  'align-right': 'M20 3v18M4 6h12v4H4zM9 14h7v4H9z',
  'align-top': 'M3 4h18M6 8h4v12H6zM14 8h4v7h-4z',
  'align-middle': 'M3 12h3M10 12h4M18 12h3M6 5h4v14H6zM14 8h4v8h-4z',
  'align-bottom': 'M3 20h18M6 4h4v12H6zM14 9h4v7h-4z',
  'text-left': 'M4 6h16M4 10h10M4 14h16M4 18h10',
  'text-center': 'M4 6h16M7 10h10M4 14h16M7 18h10',
  'text-right': 'M4 6h16M10 10h10M4 14h16M10 18h10',
  bold: 'M7 5v14h7a3.6 3.6 0 0 0 0-7.2H7h6a3.4 3.4 0 0 0 0-6.8zM8.2 5v14',
  italic: 'M10 5h8M6 19h8M14 5l-4 14',
  eraser: 'M9 20l-5.5-5.5L14 4l7 7-9 9M9 20h11M8 10l7 7',
  eyedropper: 'M12 6l6 6M14 8l3.5-3.5a2 2 0 0 1 3 2.5L17 11M13 8l-8 8-1 4 4-1 8-8',
  none: 'M4 20L20 4',
};

/** A decorative icon for a design term that Ionicons lacks. `color` is the name of a color token. */
export default function Glyph({ name, size = 22, color = 'text' }) {
  const colors = useThemeColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={GLYPH_PATHS[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
