import { ActivityIndicator } from 'react-native';

import useThemeColors from '../../hooks/useThemeColors';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { backgroundClass: 'bg-primary', color: 'onPrimary' },
  accent: { backgroundClass: 'bg-accent', color: 'onAccent' },
  secondary: { backgroundClass: 'bg-primaryTint', color: 'primary' },
  danger: { backgroundClass: 'bg-danger', color: 'onPrimary' },
  text: { backgroundClass: 'bg-transparent', color: 'primary' },
  dangerText: { backgroundClass: 'bg-transparent', color: 'danger' },
};

export default function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  className = '',
  ...touchableProps
}) {
  const colors = useThemeColors();
  const { backgroundClass, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-full px-5 py-2 ${backgroundClass} ${className}`}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="label" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
