import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import useToast from '../../hooks/useToast';
import { clearImageCache, measureStorageUsage } from '../../storage/storageUsage';
import { formatBytes } from '../../utils/formatBytes';
import { AppText, CardSection, ListRow, Skeleton } from '../common';

function UsageChart({ projectBytes, imageCacheBytes, temporaryBytes }) {
  const segments = [
    { label: 'Projects and fonts', byteCount: projectBytes, colorClass: 'bg-primary' },
    { label: 'Image cache', byteCount: imageCacheBytes, colorClass: 'bg-accent' },
    { label: 'Temporary files', byteCount: temporaryBytes, colorClass: 'bg-textMuted' },
  ];
  const totalBytes = projectBytes + imageCacheBytes + temporaryBytes;
  return (
    <View className="gap-2">
      <AppText variant="heading">{`${formatBytes(totalBytes)} used`}</AppText>
      <View className="mb-1 h-2 flex-row overflow-hidden rounded-full bg-border">
        {segments.map(({ label, byteCount, colorClass }) => (
          <View key={label} className={colorClass} style={{ flexGrow: byteCount }} />
        ))}
      </View>
      {segments.map(({ label, byteCount, colorClass }) => (
        <View key={label} accessible className="flex-row items-center gap-2">
          <View className={`h-2.5 w-2.5 rounded-full ${colorClass}`} />
          <AppText className="flex-1">{label}</AppText>
          <AppText color="textMuted">{formatBytes(byteCount)}</AppText>
        </View>
      ))}
    </View>
  );
}

export default function StorageSection() {
  const { device, temporaryFiles } = useServices();
  const { fileSystem } = device;
  const { runWithErrorToast, showError, showToast } = useToast();
  const [usage, setUsage] = useState(null);

  useEffect(() => {
    measureStorageUsage(fileSystem, temporaryFiles).then(setUsage, showError);
  }, [fileSystem, temporaryFiles, showError]);

  async function clearCache() {
    await clearImageCache(fileSystem);
    await temporaryFiles.deleteExportedFiles({ minAgeMs: 0 });
    setUsage(await measureStorageUsage(fileSystem, temporaryFiles));
    showToast({ tone: 'success', title: 'Image cache cleared' });
  }

  return (
    <CardSection title="Storage">
      <View className="mb-1 border-b border-border pb-4 pt-2">
        {usage ? <UsageChart {...usage} /> : <Skeleton className="h-24" />}
      </View>
      <ListRow
        icon="trash-outline"
        label="Clear image cache"
        description="Removes previews and leftover exports. Your projects and photos stay."
        color="primary"
        onPress={() => runWithErrorToast(clearCache)}
      />
    </CardSection>
  );
}
