import { Switch, View } from 'react-native';

import useThemeColors from '../../hooks/useThemeColors';
import AppText from './AppText';

export default function SwitchRow({ label, description, value, onChange, disabled }) {
  const colors = useThemeColors();
  return (
    <View className="min-h-11 flex-row items-center gap-3 py-1">
      <View className="flex-1">
        <AppText>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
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
