import { Circle, G, Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS as COLORS } from '../../constants/illustrationColors';

/** Two taped photos on kraft paper, in a 100×100 SVG box. */
export default function ScrapbookArtwork({ transform }) {
  return (
    <G transform={transform}>
      <Rect x={13} y={14} width={76} height={76} rx={3} fill={COLORS.shadow} opacity={0.14} />
      <Rect x={12} y={12} width={76} height={76} rx={3} fill={COLORS.kraft} />
      <G transform="rotate(9 65 56)">
        <Rect x={50} y={38} width={31} height={37} rx={1} fill={COLORS.paper} />
        <Rect x={53} y={41} width={25} height={25} fill={COLORS.blue} />
        <Path
          d="M67 46l2 5 5 .4-4 3.4 1.4 5.2-4.4-3-4.4 3 1.4-5.2-4-3.4 5-.4z"
          fill={COLORS.amber}
        />
      </G>
      <G transform="rotate(-8 37 42)">
        <Rect x={21} y={23} width={35} height={41} rx={1} fill={COLORS.shadow} opacity={0.14} />
        <Rect x={20} y={22} width={35} height={41} rx={1} fill={COLORS.paper} />
        <Rect x={23} y={25} width={29} height={28} fill={COLORS.sky} />
        <Circle cx={44} cy={34} r={4} fill={COLORS.amber} />
        <Path d="M23 46q8-10 16-2t13 0v9H23z" fill={COLORS.teal} />
        <Path d="M28 18h19l-1.5 3.5 1.5 3.5H28l1.5-3.5z" fill={COLORS.amber} />
      </G>
      <Path d="M73 32c-13-8-5-17 0-10c5-7 13 2 0 10z" fill={COLORS.coral} />
      <Path
        d="M21 74q3-4 6 0t6 0t6 0M21 80h13"
        fill="none"
        stroke={COLORS.navy}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </G>
  );
}
