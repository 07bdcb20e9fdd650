import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { PROJECT_TYPE_LABELS } from '../../constants/presets';
import useFocusedSelector from '../../hooks/useFocusedSelector';
import { selectRecentSummaries } from '../../store/librarySlice';
import { formatEditedTime, formatProjectCaption } from '../../utils/projectLabels';
import { AppText, Touchable } from '../common';
import ProjectThumbnail from '../projects/ProjectThumbnail';

const THUMBNAIL_SIDE = 64;

export default function RecentProjects({ onOpen, onShowMenu }) {
  const summaries = useFocusedSelector(selectRecentSummaries);

  const renderCard = ({ item: summary }) => (
    <Touchable
      label={summary.title}
      accessibilityHint={formatProjectCaption(summary)}
      className="mx-1 w-56 flex-row items-center gap-3 rounded-card border border-border bg-surface p-3"
      onPress={() => onOpen(summary)}
      onLongPress={() => onShowMenu(summary)}
    >
      <View className="h-16 w-16 items-center justify-center">
        <ProjectThumbnail summary={summary} maxWidth={THUMBNAIL_SIDE} maxHeight={THUMBNAIL_SIDE} />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="label" numberOfLines={1}>
          {summary.title}
        </AppText>
        <AppText variant="caption" color="primary">
          {PROJECT_TYPE_LABELS[summary.type]}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {formatEditedTime(summary.updatedAt)}
        </AppText>
      </View>
    </Touchable>
  );

  return (
    <View role="region" aria-label="Recent" className="gap-3 pb-6">
      <AppText variant="heading" role="heading" className="px-4">
        Recent
      </AppText>
      <FlashList
        horizontal
        data={summaries}
        keyExtractor={(summary) => summary.id}
        renderItem={renderCard}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 12 }}
      />
    </View>
  );
}
