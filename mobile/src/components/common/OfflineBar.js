import { View } from 'react-native';

import useIsOnline from '../../hooks/useIsOnline';
import AppText from './AppText';
import Icon from './Icon';

export default function OfflineBar({ message = 'You’re offline. You can keep designing.' }) {
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 bg-primaryTint px-4 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} color="primary" />
      <AppText variant="caption" color="primary" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
