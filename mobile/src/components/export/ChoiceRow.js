import { View } from 'react-native';

import { AppText, SegmentedControl } from '../common';

/** A `SegmentedControl` beside its label, aligned with `SliderRow`. */
export default function ChoiceRow(controlProps) {
  return (
    <View className="flex-row items-center gap-2">
      <AppText variant="caption" color="textMuted" className="w-20">
        {controlProps.label}
      </AppText>
      <View className="flex-1">
        <SegmentedControl {...controlProps} />
      </View>
    </View>
  );
}
