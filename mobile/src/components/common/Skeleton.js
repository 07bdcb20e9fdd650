import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** A pulsing block that stands for content while it loads. `className` gives its size. */
export default function Skeleton({ className = '' }) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={animatedStyle} aria-hidden>
      <View className={`rounded-control bg-border ${className}`} />
    </Animated.View>
  );
}
