import { View } from 'react-native';

import PhotoSquare from '../collage/PhotoSquare';
import { AppText, Icon, Touchable } from '../common';

const THUMBNAIL_SIZE = 40;

/** @param {{ palette: { name: string, colors: string[], layer?: object } }} props */
export default function PaletteCard({ palette: { name, colors, layer }, isSelected, onPress }) {
  return (
    <Touchable
      label={name}
      aria-selected={isSelected}
      accessibilityHint={isSelected ? 'Shuffles the colors' : undefined}
      className="w-1/2 gap-1 p-1"
      onPress={onPress}
    >
      <View
        className={`h-11 flex-row items-center overflow-hidden rounded-control ${isSelected ? 'border-2 border-primary' : 'border border-border'}`}
      >
        {layer && <PhotoSquare layer={layer} size={THUMBNAIL_SIZE} />}
        {colors.map((color, index) => (
          <View key={index} className="h-full flex-1" style={{ backgroundColor: color }} />
        ))}
      </View>
      <View className="flex-row items-center gap-1 px-1">
        <AppText
          variant="caption"
          color={isSelected ? 'primary' : 'textMuted'}
          numberOfLines={1}
          className="flex-1"
        >
          {isSelected ? 'Tap to shuffle' : name}
        </AppText>
        {isSelected && <Icon name="shuffle" size={14} color="primary" />}
      </View>
    </Touchable>
  );
}
