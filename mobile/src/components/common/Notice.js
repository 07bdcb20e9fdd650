import { View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';

const TONES = {
  info: { backgroundClass: 'bg-primaryTint', color: 'primary', icon: 'information-circle' },
  error: { backgroundClass: 'bg-dangerTint', color: 'danger', icon: 'alert-circle' },
};

/** A message that stays on the screen. */
export default function Notice({ tone = 'info', title, description }) {
  const { backgroundClass, color, icon } = TONES[tone];
  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : 'status'}
      className={`flex-row gap-3 rounded-control p-3 ${backgroundClass}`}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </View>
    </View>
  );
}
