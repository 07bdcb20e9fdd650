import { TextInput } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { normalizeAngle } from '../../document/transform';
import useThemeColors from '../../hooks/useThemeColors';
import { fontFamilies } from '../../styles';
import { clampToRange } from '../../utils/math';

const WIDTH = 104;
const HEIGHT = 28;
const FINGER_DISTANCE = 72;

// The text of an input is the only text that the UI thread can set.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

function describeTransform(selection, interaction) {
  'worklet';
  if (!selection || !['pinch', 'scale', 'rotate'].includes(interaction?.kind)) return null;
  const { delta, touches } = interaction;
  const percent = Math.round(selection.scale * delta.scale * 100);
  const degrees = normalizeAngle(Math.round(selection.box.rotation + delta.rotation));
  const topTouch = touches.reduce((top, touch) => (touch.y < top.y ? touch : top));
  return { text: `${percent}%  ·  ${degrees}°`, x: topTouch.x, y: topTouch.y };
}

/** Shows the scale and the angle above the finger that changes them. */
export default function TransformLabel({ scene, interaction, canvasArea }) {
  const colors = useThemeColors();
  const label = useDerivedValue(() => describeTransform(scene.get()?.selection, interaction.get()));
  const animatedProps = useAnimatedProps(() => ({ text: label.get()?.text ?? '' }));
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = label.get() ?? { x: 0, y: 0 };
    return {
      opacity: label.get() ? 1 : 0,
      transform: [
        { translateX: clampToRange(x - WIDTH / 2, { min: 0, max: canvasArea.width - WIDTH }) },
        { translateY: Math.max(0, y - FINGER_DISTANCE) },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[{ position: 'absolute', left: 0, top: 0, pointerEvents: 'none' }, animatedStyle]}
    >
      <AnimatedTextInput
        readOnly
        tabIndex={-1}
        animatedProps={animatedProps}
        allowFontScaling={false}
        style={{
          width: WIDTH,
          height: HEIGHT,
          padding: 0,
          borderRadius: HEIGHT / 2,
          backgroundColor: colors.stage,
          color: colors.onStage,
          fontFamily: fontFamilies.semibold,
          fontSize: 12,
          textAlign: 'center',
        }}
      />
    </Animated.View>
  );
}
