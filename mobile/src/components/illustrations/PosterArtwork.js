import { Circle, G, Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS as COLORS } from '../../constants/illustrationColors';

/** A travel poster, in a 100×100 SVG box. */
export default function PosterArtwork({ transform }) {
  return (
    <G transform={transform}>
      <Rect x={21} y={11} width={60} height={82} rx={3} fill={COLORS.shadow} opacity={0.14} />
      <Rect x={20} y={9} width={60} height={82} rx={3} fill={COLORS.coral} />
      <Rect x={28} y={18} width={44} height={7} rx={2} fill={COLORS.cream} />
      <Rect x={36} y={29} width={28} height={3} rx={1.5} fill={COLORS.cream} opacity={0.8} />
      <Circle cx={54} cy={55} r={14} fill={COLORS.amber} />
      <Path d="M20 72l17-20 15 17 9-8 19 17v6H20z" fill={COLORS.blue} />
      <Path d="M37 52l6 6.8-4-.8-2 3-2.5-3-3.3 .8z" fill={COLORS.cream} />
      <Path d="M20 79q16-8 32-1t28-2v12a3 3 0 0 1-3 3H23a3 3 0 0 1-3-3z" fill={COLORS.navy} />
    </G>
  );
}
