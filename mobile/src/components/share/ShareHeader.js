import { View } from 'react-native';

import { formatEditedTime, formatPageCount } from '../../utils/projectLabels';
import { AppText, Icon } from '../common';
import ProjectThumbnail from '../projects/ProjectThumbnail';

export default function ShareHeader({ summary }) {
  const { title, pageCount, share } = summary;
  const status = share?.webLink
    ? {
        icon: 'cloud-done',
        color: 'success',
        text: `Shared · ${formatEditedTime(share.uploadedAt)}`,
      }
    : { icon: 'lock-closed', color: 'textMuted', text: 'Only on this phone' };
  return (
    <View className="flex-row items-center gap-4">
      <ProjectThumbnail summary={summary} maxWidth={96} maxHeight={96} />
      <View className="flex-1 gap-1">
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatPageCount(pageCount)}
        </AppText>
        <View className="flex-row items-center gap-1">
          <Icon name={status.icon} size={14} color={status.color} />
          <AppText variant="caption" color={status.color} className="shrink">
            {status.text}
          </AppText>
        </View>
      </View>
    </View>
  );
}
