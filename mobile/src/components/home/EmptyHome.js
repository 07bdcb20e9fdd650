import { ScrollView, useWindowDimensions } from 'react-native';

import { EmptyState } from '../common';
import FirstDesignIllustration from '../illustrations/FirstDesignIllustration';

const MAX_ILLUSTRATION_HEIGHT = 230;
const ILLUSTRATION_HEIGHT_FRACTION = 0.3;

export default function EmptyHome() {
  const { height: windowHeight } = useWindowDimensions();
  const height = Math.min(MAX_ILLUSTRATION_HEIGHT, windowHeight * ILLUSTRATION_HEIGHT_FRACTION);
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        illustration={<FirstDesignIllustration height={height} />}
        title="Create your first design"
        message="Make a poster, a scrapbook page or a flip book. No account needed."
      />
    </ScrollView>
  );
}
