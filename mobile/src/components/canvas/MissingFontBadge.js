import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getBoxBounds, IDENTITY_DELTA, transformBox } from '../../document/transform';
import { AppText, Icon } from '../common';
import { isTransform } from './gestures/interactions';
import { convertToScreenPoint } from './viewport';

const CONTAINER_WIDTH = 240;
const LAYER_DISTANCE = 32;

/** Sits above a text layer that is drawn in the default font. `box` is the layer's, in page pixels. */
export default function MissingFontBadge({ layerId, box, scene, viewport, interactions }) {
  const animatedStyle = useAnimatedStyle(() => {
    const isSelected = scene.get()?.selection?.layerIds.includes(layerId);
    const transform = isSelected ? interactions.get().findLast(isTransform) : undefined;
    const movedBox = transformBox(box, transform?.delta ?? IDENTITY_DELTA);
    const topCenter = { x: movedBox.x, y: getBoxBounds(movedBox).y };
    const { x, y } = convertToScreenPoint(topCenter, viewport.get());
    return {
      transform: [{ translateX: x - CONTAINER_WIDTH / 2 }, { translateY: y - LAYER_DISTANCE }],
    };
  });

  return (
    <Animated.View
      style={[{ position: 'absolute', left: 0, top: 0, width: CONTAINER_WIDTH }, animatedStyle]}
    >
      <View className="flex-row items-center gap-1 self-center rounded-full bg-stage px-2 py-1">
        <Icon name="warning" size={12} color="accent" />
        <AppText variant="caption" color="onStage">
          Font unavailable
        </AppText>
      </View>
    </Animated.View>
  );
}
