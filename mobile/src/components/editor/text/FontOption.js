import { ActivityIndicator, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import useThemeColors from '../../../hooks/useThemeColors';
import { Touchable } from '../../common';

// Points per unit of a name's outline.
const NAME_SCALE = 0.095;

// Required on first use, so that start-up does not parse the outlines.
const getNameOutline = (family) => require('../../../generated/fontPreviews.json')[family];

/** A font's name in its own face, drawn from an outline so that the font need not be downloaded. */
export default function FontOption({ family, isSelected, isLoading, onPress }) {
  const colors = useThemeColors();
  const { path, width, height } = getNameOutline(family);
  return (
    <Touchable
      label={family}
      aria-selected={isSelected}
      aria-busy={isLoading}
      className={`h-12 flex-row items-center gap-1 rounded-control px-3 ${isSelected ? 'bg-primaryTint' : ''}`}
      onPress={onPress}
    >
      <View className="flex-1">
        <Svg
          width="100%"
          height={Math.ceil(height * NAME_SCALE)}
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="xMinYMid meet"
        >
          <Path d={path} fill={isSelected ? colors.primary : colors.text} />
        </Svg>
      </View>
      {isLoading && <ActivityIndicator color={colors.primary} />}
    </Touchable>
  );
}
