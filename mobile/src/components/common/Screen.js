import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A screen's root. It pads the top and side insets; bottom bars and lists pad the bottom one. */
export default function Screen({ className = 'bg-background', children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 overflow-hidden ${className}`}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {children}
    </View>
  );
}
