import Svg, { Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS as COLORS } from '../../constants/illustrationColors';

export default function BrandMark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={16} fill={COLORS.blue} />
      <Path
        d="M20 12h14l14 14v22a4 4 0 0 1-4 4H20a4 4 0 0 1-4-4V16a4 4 0 0 1 4-4z"
        fill={COLORS.paper}
      />
      <Path d="M37 26h11v10z" fill={COLORS.blue} opacity={0.18} />
      <Path d="M34 12l14 14H38a4 4 0 0 1-4-4z" fill={COLORS.amber} />
    </Svg>
  );
}
