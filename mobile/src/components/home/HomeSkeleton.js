import { View } from 'react-native';

import { Skeleton } from '../common';

function SkeletonRow({ className }) {
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <Skeleton className={className} />
      </View>
      <View className="flex-1">
        <Skeleton className={className} />
      </View>
    </View>
  );
}

export default function HomeSkeleton() {
  return (
    <View
      role="progressbar"
      aria-label="Loading your projects"
      className="flex-1 gap-3 overflow-hidden px-4 pt-2"
    >
      <Skeleton className="h-6 w-24" />
      <SkeletonRow className="h-24" />
      <Skeleton className="mt-3 h-6 w-32" />
      <Skeleton className="h-9 w-64" />
      <SkeletonRow className="h-48" />
      <SkeletonRow className="h-48" />
    </View>
  );
}
