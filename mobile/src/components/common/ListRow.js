import { View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A tappable row of a menu or a settings list. */
export default function ListRow({
  icon,
  label,
  description,
  color = 'text',
  trailing,
  ...touchableProps
}) {
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      className="min-h-12 flex-row items-center gap-3 py-2"
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={color} />}
      <View className="flex-1">
        <AppText color={color}>{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}
