import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fontFamilies } from '../styles';

const FONT_SOURCES = {
  ...Ionicons.font,
  [fontFamilies.regular]: require('@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf'),
  [fontFamilies.medium]: require('@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf'),
  [fontFamilies.semibold]: require('@expo-google-fonts/montserrat/600SemiBold/Montserrat_600SemiBold.ttf'),
  [fontFamilies.bold]: require('@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf'),
};

/** Returns true once loading has ended. After a failure, text is drawn in the system font. */
export default function useInterfaceFonts() {
  const [areLoaded, error] = useFonts(FONT_SOURCES);
  return areLoaded || error !== null;
}
