import { View } from 'react-native';

import AppText from './AppText';
import IconCircle from './IconCircle';

/** Shows `illustration`, or else `icon`. The children are the next steps, such as a button. */
export default function EmptyState({ illustration, icon, title, message, children }) {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-6">
      {illustration ?? <IconCircle icon={icon} />}
      <AppText variant="heading" role="heading" className="text-center">
        {title}
      </AppText>
      <AppText color="textMuted" className="max-w-xs text-center">
        {message}
      </AppText>
      {children && <View className="mt-3 gap-2">{children}</View>}
    </View>
  );
}
