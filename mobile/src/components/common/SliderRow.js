import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import useThemeColors from '../../hooks/useThemeColors';
import AppText from './AppText';

/** `onChange` runs at every step of a drag, and `onCommit` once when the drag ends. */
export default function SliderRow({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = Math.round,
  onChange,
  onCommit,
}) {
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center gap-2">
      <AppText variant="caption" color="textMuted" className="w-20">
        {label}
      </AppText>
      <Slider
        accessibilityLabel={label}
        style={{ flex: 1, height: 44 }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        onValueChange={onChange}
        onSlidingComplete={onCommit}
      />
      <AppText variant="caption" className="min-w-10 text-right">
        {formatValue(value)}
      </AppText>
    </View>
  );
}
