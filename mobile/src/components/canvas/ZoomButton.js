import { View } from 'react-native';

import { shadows } from '../../styles';
import { Icon, Touchable } from '../common';

/** It is drawn smaller than its touch target, because it can lie over the page. */
export default function ZoomButton({ isZoomed, onPress }) {
  return (
    <Touchable
      label={isZoomed ? 'Fit to screen' : 'Zoom in'}
      // The radius gives the Android view a background, which keeps its touches from the canvas.
      className="absolute right-2 top-1 h-11 w-11 items-center justify-center rounded-full"
      onPress={onPress}
    >
      <View
        className="h-8 w-8 items-center justify-center rounded-full bg-surface"
        style={shadows.card}
      >
        <Icon name={isZoomed ? 'contract-outline' : 'expand-outline'} size={18} />
      </View>
    </Touchable>
  );
}
