import Svg, { Circle, Path } from 'react-native-svg';

import { ILLUSTRATION_COLORS as COLORS } from '../../constants/illustrationColors';
import useThemeColors from '../../hooks/useThemeColors';
import BookArtwork from './BookArtwork';
import PosterArtwork from './PosterArtwork';
import ScrapbookArtwork from './ScrapbookArtwork';

const ASPECT_RATIO = 280 / 230;

export default function FirstDesignIllustration({ height }) {
  const { primaryTint } = useThemeColors();
  return (
    <Svg width={height * ASPECT_RATIO} height={height} viewBox="0 0 280 230" aria-hidden>
      <Circle cx={140} cy={110} r={104} fill={primaryTint} />
      <ScrapbookArtwork transform="translate(138 14) rotate(10) scale(1.32)" />
      <PosterArtwork transform="translate(4 32) rotate(-10) scale(1.48)" />
      <BookArtwork transform="translate(78 104) scale(1.28)" />
      <Path d="M246 158q2 10 12 12q-10 2-12 12q-2-10-12-12q10-2 12-12z" fill={COLORS.amber} />
      <Path d="M22 128q1 7 8 8q-7 1-8 8q-1-7-8-8q7-1 8-8z" fill={COLORS.teal} />
      <Circle cx={226} cy={20} r={4} fill={COLORS.coral} />
      <Circle cx={48} cy={194} r={3.5} fill={COLORS.amber} />
    </Svg>
  );
}
