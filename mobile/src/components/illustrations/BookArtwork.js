import { Circle, G, Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS as COLORS } from '../../constants/illustrationColors';

/** An open book with a page in mid-turn, in a 100×100 SVG box. */
export default function BookArtwork({ transform }) {
  return (
    <G transform={transform}>
      <Rect x={6} y={26} width={90} height={60} rx={4} fill={COLORS.shadow} opacity={0.14} />
      <Rect x={5} y={24} width={90} height={60} rx={4} fill={COLORS.blue} />
      <Path d="M9 24q22-6 41 2v54q-19-6-41-1z" fill={COLORS.paper} />
      <Path d="M91 24q-22-6-41 2v54q19-6 41-1z" fill={COLORS.cream} />
      <Rect x={15} y={31} width={28} height={24} rx={1.5} fill={COLORS.sky} />
      <Circle cx={23} cy={38} r={3.5} fill={COLORS.coral} />
      <Path d="M15 55l9-9 5 4 7-9 7 8v6z" fill={COLORS.teal} />
      <Path d="M16 62h26M16 68h17" stroke={COLORS.gray} strokeWidth={2.4} strokeLinecap="round" />
      <Path d="M50 26l35-3v51q-20-1-35 6z" fill={COLORS.shadow} opacity={0.12} />
      <Path d="M50 26q9-14 29-15v54q-20 1-29 15z" fill={COLORS.amber} />
      <Path
        d="M57 32q6-6 15-8M57 41q6-6 15-8M57 50q4-4 9-6"
        fill="none"
        stroke={COLORS.paper}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </G>
  );
}
