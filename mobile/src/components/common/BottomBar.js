import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A bar at the bottom of a screen, clear of the home indicator. `className` lays out its content. */
export default function BottomBar({ isWide = false, className = '', children }) {
  const insets = useSafeAreaInsets();
  const maxWidthClass = isWide ? 'max-w-5xl' : 'max-w-2xl';
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className={`w-full self-center ${maxWidthClass} ${className}`}>{children}</View>
    </View>
  );
}
