import { View } from 'react-native';

import AppText from './AppText';

export default function FormSection({ title, detail, children }) {
  return (
    <View className="gap-3">
      <View className="flex-row items-baseline justify-between gap-2">
        <AppText variant="subheading" role="heading" className="shrink">
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
