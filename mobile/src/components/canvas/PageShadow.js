import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { shadows } from '../../styles';

/** The page's shadow, which is also its element for screen readers. It is laid out at `fitScale`. */
export default function PageShadow({ pageSize, fitScale, viewport }) {
  const width = pageSize.width * fitScale;
  const height = pageSize.height * fitScale;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / fitScale }] };
  });

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`Page, ${pageSize.width} by ${pageSize.height} pixels`}
      style={[
        { position: 'absolute', left: 0, top: 0, width, height, transformOrigin: 'left top' },
        shadows.floating,
        animatedStyle,
      ]}
    />
  );
}
