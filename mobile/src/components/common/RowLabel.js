import { View } from 'react-native';

import AppText from './AppText';

export default function RowLabel({ label, description, color }) {
  return (
    <View className="flex-1">
      <AppText color={color}>{label}</AppText>
      {description ? (
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}
