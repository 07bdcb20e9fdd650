import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';

/** Back, a title, and the children as trailing actions. */
export default function TopBar({ title, color = 'text', onBack, children }) {
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center px-2">
      <IconButton
        icon="chevron-back"
        label="Back"
        color={color}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <AppText
        variant="subheading"
        color={color}
        role="heading"
        numberOfLines={1}
        className="mx-1 flex-1"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
