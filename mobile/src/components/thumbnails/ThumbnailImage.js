import { Image } from 'expo-image';
import { View } from 'react-native';

/** A decorative image whose box keeps its size while `uri` is undefined. */
export default function ThumbnailImage({ uri, subjectId, width, height, backgroundColor }) {
  return (
    <View style={{ width, height, backgroundColor, pointerEvents: 'none' }} aria-hidden>
      {uri && (
        <Image
          source={{ uri }}
          style={{ width, height }}
          contentFit="fill"
          cachePolicy="none"
          recyclingKey={subjectId}
        />
      )}
    </View>
  );
}
