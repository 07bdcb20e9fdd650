import { View } from 'react-native';

export default function ProgressBar({ label, fraction }) {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View className="h-2 rounded-full bg-primary" style={{ width: `${percentage}%` }} />
    </View>
  );
}
