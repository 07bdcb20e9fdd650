import { View } from 'react-native';

import AppText from './AppText';

/** A card under a heading. */
export default function CardSection({ title, children }) {
  return (
    <View role="region" aria-label={title} className="gap-2">
      <AppText variant="subheading" role="heading">
        {title}
      </AppText>
      <View className="rounded-card border border-border bg-surface px-4 py-2">{children}</View>
    </View>
  );
}
