import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../common';

export default function PhotoBookCard() {
  const navigation = useNavigation();
  return (
    <Touchable
      label="Book from photos"
      className="flex-row items-center gap-3 rounded-card border border-border bg-surface p-3"
      onPress={() => navigation.navigate('PhotoBook')}
    >
      <View className="h-11 w-11 items-center justify-center rounded-control bg-primary">
        <Icon name="images" size={22} color="onPrimary" />
      </View>
      <View className="flex-1">
        <AppText variant="label">Book from photos</AppText>
        <AppText variant="caption" color="textMuted">
          You pick, we lay out the pages.
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}
