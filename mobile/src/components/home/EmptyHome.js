import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../common';
import FirstDesignIllustration from '../illustrations/FirstDesignIllustration';
import PhotoBookCard from '../photobook/PhotoBookCard';
import TemplateGallery from '../templates/TemplateGallery';

const MAX_ILLUSTRATION_HEIGHT = 160;
// A fraction of the window's width.
const ILLUSTRATION_HEIGHT_FRACTION = 0.3;

export default function EmptyHome() {
  const { width } = useWindowDimensions();
  const height = Math.min(MAX_ILLUSTRATION_HEIGHT, width * ILLUSTRATION_HEIGHT_FRACTION);
  return (
    <TemplateGallery>
      <View className="gap-3 px-4 pb-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 gap-1">
            <AppText variant="heading" role="heading">
              Create your first design
            </AppText>
            <AppText color="textMuted">Start from a template or a blank page.</AppText>
          </View>
          <FirstDesignIllustration height={height} />
        </View>
        <PhotoBookCard />
        <AppText variant="subheading" role="heading" className="mt-2">
          Templates
        </AppText>
      </View>
    </TemplateGallery>
  );
}
