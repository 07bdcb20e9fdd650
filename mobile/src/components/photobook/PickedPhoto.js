import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { useDevice } from '../../context/ServicesContext';
import { AppText, Icon, Touchable } from '../common';

export default function PickedPhoto({ uri, index, size, onRemove }) {
  const { fileSystem } = useDevice();
  // The list recycles this component, so the failure is stored by URI.
  const [failedUri, setFailedUri] = useState(null);
  return (
    <View className="overflow-hidden rounded-control bg-canvasBackdrop">
      <Image
        source={fileSystem.getImageSource(uri)}
        recyclingKey={uri}
        cachePolicy="none"
        // iOS otherwise decodes the whole photo before it scales it down.
        enforceEarlyResizing
        accessibilityLabel=""
        style={{ width: size, height: size }}
        onError={() => setFailedUri(uri)}
      />
      {failedUri === uri && (
        <View className="absolute inset-0 items-center justify-center">
          <AppText variant="caption">Can’t open</AppText>
        </View>
      )}
      <View
        className="absolute bottom-1 left-1 min-w-6 items-center rounded-full bg-surface px-1.5 py-0.5"
        aria-hidden
      >
        <AppText variant="caption">{index + 1}</AppText>
      </View>
      <Touchable
        label={`Remove photo ${index + 1}`}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1"
        onPress={() => onRemove(uri)}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
          <Icon name="close" size={16} />
        </View>
      </Touchable>
    </View>
  );
}
