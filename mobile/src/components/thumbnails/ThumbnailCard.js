import { View } from 'react-native';

import { shadows } from '../../styles';

/** Gives a thumbnail round corners and a shadow. */
export default function ThumbnailCard({ shadow = shadows.card, children }) {
  return (
    <View className="rounded" style={shadow}>
      <View className="overflow-hidden rounded">{children}</View>
    </View>
  );
}
