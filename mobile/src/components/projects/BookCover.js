import { View } from 'react-native';

import { DEFAULT_COVER } from '../../document/factories';
import { shadows } from '../../styles';

// Fractions of the book's width.
const COVER_PROPORTIONS = {
  hard: { spine: 0.075, hinge: 0.012, cornerRadius: 0.04 },
  soft: { spine: 0.035, hinge: 0.008, cornerRadius: 0.015 },
};
const SPINE_CORNER_RADIUS = 2;

/**
 * Shows the children, a cover image of `width` × `height` points, as a closed book of that width.
 * The image is scaled down to fit beside the spine, which therefore hides none of it.
 */
export default function BookCover({
  coverStyle,
  spineColor,
  readingDirection,
  width,
  height,
  children,
}) {
  const proportions = COVER_PROPORTIONS[coverStyle ?? DEFAULT_COVER.coverStyle];
  const imageScale = 1 - proportions.spine;
  const spineWidth = width * proportions.spine;
  const isRightToLeft = readingDirection === 'rtl';
  const radii = [SPINE_CORNER_RADIUS, width * proportions.cornerRadius];
  const [leftRadius, rightRadius] = isRightToLeft ? radii.reverse() : radii;
  const outline = {
    width,
    height: height * imageScale,
    borderTopLeftRadius: leftRadius,
    borderBottomLeftRadius: leftRadius,
    borderTopRightRadius: rightRadius,
    borderBottomRightRadius: rightRadius,
  };
  const imageTransform = [
    { translateX: (isRightToLeft ? -spineWidth : spineWidth) / 2 },
    { scale: imageScale },
  ];
  const hingeStyle = { width: width * proportions.hinge };

  return (
    <View style={[outline, shadows.card]}>
      <View className="justify-center overflow-hidden" style={outline}>
        <View style={{ width, height, transform: imageTransform }}>{children}</View>
        <View className={`absolute inset-0 ${isRightToLeft ? 'flex-row-reverse' : 'flex-row'}`}>
          <View
            className="items-center"
            style={{ width: spineWidth, backgroundColor: spineColor ?? DEFAULT_COVER.spineColor }}
          >
            <View className="w-1/3 flex-1 bg-onStage opacity-15" />
          </View>
          <View className="bg-shadow opacity-25" style={hingeStyle} />
          <View className="bg-onStage opacity-25" style={hingeStyle} />
        </View>
      </View>
    </View>
  );
}
