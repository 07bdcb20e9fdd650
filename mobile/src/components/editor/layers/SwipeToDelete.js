import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText, Icon } from '../../common';

const ACTIVATION_OFFSET = 16;
const MAX_VERTICAL_OFFSET = 10;
const DELETE_DISTANCE = 110;

/** Calls `onDelete` when the row is swiped far enough to the left. It fills its parent. */
export default function SwipeToDelete({ isEnabled, onDelete, children }) {
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, -offset.get() / DELETE_DISTANCE),
  }));

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_OFFSET)
    .failOffsetY([-MAX_VERTICAL_OFFSET, MAX_VERTICAL_OFFSET])
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(Math.min(0, translationX));
    })
    .onEnd((event, isCompleted) => {
      'worklet';
      const isDeleted = isCompleted && offset.get() <= -DELETE_DISTANCE;
      // A deleted row is recycled for another layer, so it resets with no animation.
      offset.set(isDeleted ? 0 : withTiming(0));
      if (isDeleted) scheduleOnRN(onDelete);
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View className="flex-1" collapsable={false}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backdropStyle]}>
          <View className="flex-1 flex-row items-center justify-end gap-2 bg-danger pr-4">
            <Icon name="trash-outline" color="onPrimary" />
            <AppText variant="label" color="onPrimary">
              Delete
            </AppText>
          </View>
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, rowStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
