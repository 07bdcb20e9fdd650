import Ionicons from '@expo/vector-icons/Ionicons';

import useThemeColors from '../../hooks/useThemeColors';

/** A decorative Ionicon. `color` is the name of a color token. */
export default function Icon({ name, size = 22, color = 'text', style }) {
  const colors = useThemeColors();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
