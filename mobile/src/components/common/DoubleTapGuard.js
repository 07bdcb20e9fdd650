import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 400;

/** Takes the second tap of a double tap, which would hit whatever slides in under the finger. */
export default function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <View className="absolute inset-0" collapsable={false} /> : null;
}
