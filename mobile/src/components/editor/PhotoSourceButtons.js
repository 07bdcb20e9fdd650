import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../common';

const SOURCES = [
  { source: 'library', label: 'Photo library', icon: 'images-outline' },
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
];

/** @param {{ onSelect: (source: 'library' | 'camera') => void }} props */
export default function PhotoSourceButtons({ onSelect }) {
  return (
    <View className="mt-1 flex-row gap-3">
      {SOURCES.map(({ source, label, icon }) => (
        <Touchable
          key={source}
          label={label}
          className="flex-1 items-center gap-1 rounded-card bg-primaryTint px-2 py-4"
          onPress={() => onSelect(source)}
        >
          <Icon name={icon} size={28} color="primary" />
          <AppText variant="label" color="primary" className="text-center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
