import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { convertToPageSpace, getRectCenter } from '../../document/geometry';
import { selectPageIds } from '../../store/editorSlice';
import { formatAreaLabel } from './viewAreas';

const HIGHLIGHT_MS = 1100;
const FADE_TIMING = { duration: 500, reduceMotion: ReduceMotion.Never };
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Returns the style of a view over the layer, inside a view over its page. */
function getLayerStyle({ layer, bounds, pageRect }) {
  const width = bounds.width * layer.scale;
  const height = bounds.height * layer.scale;
  const center = convertToPageSpace(getRectCenter(bounds), layer);
  return {
    left: center.x - pageRect.x - width / 2,
    top: center.y - pageRect.y - height / 2,
    width,
    height,
    transform: [{ rotate: `${layer.rotation}deg` }],
  };
}

function AreaHighlight({ area, layout, turn, onActivate }) {
  const { layer, pageRect } = area;
  const label = useSelector((state) => formatAreaLabel(layer, selectPageIds(state)));
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withDelay(HIGHLIGHT_MS, withTiming(0, FADE_TIMING), ReduceMotion.Never));
  }, [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ flex: 1, opacity: turn.get() ? 0 : opacity.get() }));

  const pageStyle = {
    left: pageRect.x - layout.area.x,
    top: pageRect.y - layout.area.y,
    width: pageRect.width,
    height: pageRect.height,
  };
  return (
    <View className="absolute overflow-hidden" style={pageStyle}>
      <View
        accessible
        role={layer.note ? 'button' : 'link'}
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onActivate(layer)}
        className="absolute"
        style={getLayerStyle(area)}
      >
        <Animated.View style={fadeStyle}>
          <View className="flex-1 overflow-hidden rounded border-2 border-accent">
            <View className="flex-1 bg-accent opacity-25" />
          </View>
        </Animated.View>
      </View>
    </View>
  );
}

/**
 * Outlines each link and note briefly when it mounts, and offers it to screen readers. Touches go
 * to the stage, which tests the layers' exact shapes.
 */
export default function AreaHighlights({ areas, layout, zoom, ...areaProps }) {
  const { x, y, width, height } = layout.area;
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: zoom.get().x },
      { translateY: zoom.get().y },
      { scale: zoom.get().scale },
    ],
  }));

  return (
    <Animated.View
      style={[
        { position: 'absolute', left: x, top: y, width, height, pointerEvents: 'none' },
        zoomStyle,
      ]}
    >
      {areas.map((area) => (
        <AreaHighlight key={area.layer.id} area={area} layout={layout} {...areaProps} />
      ))}
    </Animated.View>
  );
}
