import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import appConfig from '../../../app.json';
import { AppText, CardSection, Icon, ListRow } from '../common';
import BrandMark from '../illustrations/BrandMark';

export default function AboutSection() {
  const navigation = useNavigation();
  return (
    <CardSection title="About">
      <View className="mb-1 flex-row items-center gap-3 border-b border-border pb-3 pt-2">
        <BrandMark size={40} />
        <View>
          <AppText variant="label">Snipfold</AppText>
          <AppText variant="caption" color="textMuted">
            {`Version ${appConfig.expo.version}`}
          </AppText>
        </View>
      </View>
      <ListRow
        icon="document-text-outline"
        label="Third-party licenses"
        trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
        onPress={() => navigation.navigate('Licenses')}
      />
    </CardSection>
  );
}
