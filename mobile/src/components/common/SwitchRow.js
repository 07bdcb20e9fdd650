import { Switch, View } from 'react-native';

import useThemeColors from '../../hooks/useThemeColors';
import RowLabel from './RowLabel';

export default function SwitchRow({ label, description, value, onChange, disabled }) {
  const colors = useThemeColors();
  return (
    <View className="min-h-11 flex-row items-center gap-3 py-1">
      <RowLabel label={label} description={description} />
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.textMuted, true: colors.primary }}
        thumbColor={colors.onStage}
      />
    </View>
  );
}
