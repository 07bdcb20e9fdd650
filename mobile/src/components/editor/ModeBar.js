import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import useBackButton from '../../hooks/useBackButton';
import { AppText, IconButton } from '../common';

/** Replaces the top bar during a temporary mode of the canvas. */
export default function ModeBar({ title, hint, exitLabel, onExit, children }) {
  useBackButton(onExit, useIsFocused());
  return (
    <View className="min-h-14 flex-row items-center px-2">
      <IconButton icon="close" label={exitLabel} onPress={onExit} />
      <View role="status" aria-live="polite" className="mx-1 flex-1">
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {hint}
        </AppText>
      </View>
      {children}
    </View>
  );
}
