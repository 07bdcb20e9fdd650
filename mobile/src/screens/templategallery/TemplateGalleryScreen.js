import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, TopBar } from '../../components/common';
import TemplateGallery from '../../components/templates/TemplateGallery';

export default function TemplateGalleryScreen({ route }) {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <TopBar title="Templates" />
      <TemplateGallery
        initialType={route.params.type}
        overrides={route.params.overrides}
        bottomInset={insets.bottom}
      />
    </Screen>
  );
}
