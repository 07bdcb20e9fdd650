import { View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Chip({ label, icon, isSelected = false, ...touchableProps }) {
  const color = isSelected ? 'onPrimary' : 'text';
  const stateClasses = isSelected ? 'border-primary bg-primary' : 'border-border bg-surface';
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      className="min-h-11 justify-center"
      {...touchableProps}
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-4 ${stateClasses}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="caption" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
