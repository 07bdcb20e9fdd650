import { View } from 'react-native';

import Icon from './Icon';

/** The large icon above a centered heading. */
export default function IconCircle({ icon }) {
  return (
    <View className="mb-1 h-16 w-16 items-center justify-center rounded-full bg-primaryTint">
      <Icon name={icon} size={30} color="primary" />
    </View>
  );
}
