import { View } from 'react-native';

import { Touchable } from '../common';

/** A round button that shows `color`, or else its children. */
export default function Swatch({ color, isSelected = false, children, ...touchableProps }) {
  return (
    <Touchable
      aria-selected={isSelected}
      className={`h-11 w-11 items-center justify-center rounded-full border-2 ${isSelected ? 'border-primary' : 'border-transparent'}`}
      {...touchableProps}
    >
      <View
        className="h-9 w-9 items-center justify-center overflow-hidden rounded-full border border-border dark:border-textMuted"
        style={{ backgroundColor: color }}
      >
        {children}
      </View>
    </Touchable>
  );
}
