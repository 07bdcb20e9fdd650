import { View } from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';

/** One choice of a visual picker: the children on a 64 pt tile, over a caption. */
export default function OptionTile({
  label,
  isLabelHidden = false,
  isSelected = false,
  backgroundColor,
  children,
  ...touchableProps
}) {
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      className="items-center gap-1"
      {...touchableProps}
    >
      <View
        className={`h-16 w-16 items-center justify-center overflow-hidden rounded-control bg-background ${isSelected ? 'border-2 border-primary' : 'border border-border'}`}
        style={backgroundColor && { backgroundColor }}
      >
        {children}
      </View>
      {!isLabelHidden && (
        <AppText variant="caption" color={isSelected ? 'primary' : 'textMuted'} numberOfLines={1}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
