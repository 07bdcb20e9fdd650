import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from '../styles';

/** Returns the color tokens, for props that take a value instead of a class. */
export default function useThemeColors() {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
