import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A bar at the bottom of a screen, clear of the home indicator. `className` lays out its content. */
export default function BottomBar({ className = '', children }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className={`w-full max-w-2xl self-center ${className}`}>{children}</View>
    </View>
  );
}
