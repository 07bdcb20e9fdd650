import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import useThemeColors from '../../hooks/useThemeColors';
import AppText from './AppText';

/** iOS computes a step in single precision, and reports 1.2 as 1.2000000476837158. */
const roundSliderValue = (value) => Number(value.toFixed(4)) || 0;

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
        // The library drops a value of 0 as if it were absent.
        value={value || Number.EPSILON}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        onValueChange={(newValue) => onChange(roundSliderValue(newValue))}
        onSlidingComplete={onCommit}
      />
      <AppText variant="caption" className="min-w-10 text-right">
        {formatValue(value)}
      </AppText>
    </View>
  );
}
