import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { getCellOrigin, getShiftedIndex } from '../../utils/reorderGrid';

const SHIFT_TIMING = { duration: 150 };
const PLACEHOLDER_OPACITY = 0.25;

/** A cell that moves to where it would be if the drag ended now. */
export default function ReorderableCell({ index, grid, drag, children }) {
  const shiftedIndex = useDerivedValue(() =>
    drag.get() ? getShiftedIndex(index, drag.get().fromIndex, drag.get().toIndex) : null,
  );
  const isPlaceholder = useDerivedValue(() => drag.get()?.fromIndex === index);

  const animatedStyle = useAnimatedStyle(() => {
    if (shiftedIndex.get() === null) {
      return { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }] };
    }
    const origin = getCellOrigin(index, grid);
    const target = getCellOrigin(shiftedIndex.get(), grid);
    return {
      opacity: isPlaceholder.get() ? PLACEHOLDER_OPACITY : 1,
      transform: [
        { translateX: withTiming(target.x - origin.x, SHIFT_TIMING) },
        { translateY: withTiming(target.y - origin.y, SHIFT_TIMING) },
      ],
    };
  });

  return (
    <Animated.View style={[{ height: grid.cellHeight }, animatedStyle]}>{children}</Animated.View>
  );
}
