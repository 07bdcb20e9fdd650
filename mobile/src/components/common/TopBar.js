import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** Back, a title, and the children as trailing actions. A tap on the title calls `onRename`. */
export default function TopBar({ title, color = 'text', onBack, onRename, children }) {
  const navigation = useNavigation();
  const heading = (
    <AppText variant="subheading" color={color} role="heading" numberOfLines={1}>
      {title}
    </AppText>
  );
  return (
    <View className="min-h-14 flex-row items-center px-2">
      <IconButton
        icon="chevron-back"
        label="Back"
        color={color}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View className="mx-1 flex-1">
        {onRename ? (
          <Touchable
            label={`Rename ${title}`}
            className="min-h-11 justify-center"
            onPress={onRename}
          >
            {heading}
          </Touchable>
        ) : (
          heading
        )}
      </View>
      {children}
    </View>
  );
}
