import { memo } from 'react';
import { View } from 'react-native';

import { formatPageName } from '../../document/bookPages';
import { shadows } from '../../styles';
import { AppText, IconButton, Touchable } from '../common';
import ThumbnailCard from '../thumbnails/ThumbnailCard';
import BookPageThumbnail from './BookPageThumbnail';

export const CAPTION_HEIGHT = 48;
// Holds the page number and the options button under a very narrow page.
const MIN_WIDTH = 72;

/** `box` is the size in points of the area that holds the thumbnail. */
function PageCell({ project, pageId, pageIndex, box, isDragged, onOpen, onShowMenu }) {
  return (
    <View className="self-center" style={{ width: Math.max(MIN_WIDTH, box.width) }}>
      <Touchable
        label={formatPageName(pageIndex)}
        accessibilityHint="Opens the page in the editor"
        className="items-center justify-end"
        style={{ height: box.height }}
        onPress={() => onOpen(pageId)}
      >
        <ThumbnailCard shadow={isDragged ? shadows.floating : shadows.card}>
          <BookPageThumbnail
            project={project}
            pageId={pageId}
            pageIndex={pageIndex}
            width={box.width}
          />
        </ThumbnailCard>
      </Touchable>
      {!isDragged && (
        <View className="-mr-2 flex-row items-center justify-between pl-1">
          <AppText variant="caption" aria-hidden>
            {pageIndex}
          </AppText>
          <IconButton
            icon="ellipsis-horizontal"
            color="textMuted"
            label={`Options for page ${pageIndex}`}
            onPress={() => onShowMenu(pageId)}
          />
        </View>
      )}
    </View>
  );
}

export default memo(PageCell);
