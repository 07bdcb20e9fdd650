import { View } from 'react-native';

import useBackgroundRemoval from '../../hooks/useBackgroundRemoval';
import { AppText, Button } from '../common';

const OFFLINE_HINT = 'Needs internet';

/** Becomes Revert once the selected photo's background is removed. */
export default function RemoveBackgroundButton() {
  const { isOnline, isRemoved, startRemoval, revertRemoval } = useBackgroundRemoval();

  if (isRemoved) {
    return (
      <Button label="Revert" icon="image-outline" variant="secondary" onPress={revertRemoval} />
    );
  }
  return (
    <View className="gap-1">
      <Button
        label="Remove background"
        icon="sparkles-outline"
        variant="secondary"
        disabled={!isOnline}
        accessibilityHint={isOnline ? undefined : OFFLINE_HINT}
        onPress={startRemoval}
      />
      {!isOnline && (
        <AppText variant="caption" color="textMuted" className="text-center">
          {OFFLINE_HINT}
        </AppText>
      )}
    </View>
  );
}
