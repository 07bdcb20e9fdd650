import { View } from 'react-native';

import { shadows } from '../../styles';
import { formatPageCount, formatProjectCaption } from '../../utils/projectLabels';
import { AppText, Icon, IconButton, Touchable } from '../common';
import ProjectThumbnail from '../projects/ProjectThumbnail';

const TILE_ASPECT_RATIO = 0.92;
const TILE_PADDING = 14;

function Badge({ icon, label, color = 'text', className }) {
  return (
    <View
      className={`absolute right-2 flex-row items-center gap-1 rounded-full px-2 py-0.5 ${className}`}
      style={shadows.card}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

export default function ProjectCard({ summary, width, onOpen, onShowMenu }) {
  const tileHeight = Math.round(width / TILE_ASPECT_RATIO);
  const caption = formatProjectCaption(summary);
  const pageCountLabel = summary.type === 'book' ? formatPageCount(summary.pageCount) : null;
  const sharedLabel = summary.share?.webLink ? 'Shared' : null;

  return (
    <View style={{ width }}>
      <Touchable
        label={summary.title}
        accessibilityHint={[caption, pageCountLabel, sharedLabel].filter(Boolean).join(', ')}
        onPress={() => onOpen(summary)}
        onLongPress={() => onShowMenu(summary)}
      >
        <View
          className="items-center justify-center rounded-card bg-canvasBackdrop dark:bg-surface"
          style={{ height: tileHeight }}
        >
          <ProjectThumbnail
            summary={summary}
            maxWidth={width - 2 * TILE_PADDING}
            maxHeight={tileHeight - 2 * TILE_PADDING}
          />
          {sharedLabel && (
            <Badge
              icon="link"
              label={sharedLabel}
              color="success"
              className="top-2 bg-successTint"
            />
          )}
          {pageCountLabel && <Badge label={pageCountLabel} className="bottom-2 bg-background" />}
        </View>
        <AppText
          variant="label"
          numberOfLines={1}
          ellipsizeMode="middle"
          className="ml-1 mr-8 mt-2"
        >
          {summary.title}
        </AppText>
        <AppText variant="caption" color="textMuted" className="ml-1">
          {caption}
        </AppText>
      </Touchable>
      <View className="absolute -right-1.5" style={{ top: tileHeight - 3 }}>
        <IconButton
          icon="ellipsis-horizontal"
          color="textMuted"
          label={`Options for ${summary.title}`}
          onPress={() => onShowMenu(summary)}
        />
      </View>
    </View>
  );
}
