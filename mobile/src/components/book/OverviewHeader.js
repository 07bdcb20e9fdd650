import { View } from 'react-native';

import { getCover } from '../../document/bookPages';
import useFocusedSelector from '../../hooks/useFocusedSelector';
import { selectPage } from '../../store/editorSlice';
import { fitImageSize } from '../../utils/imageSize';
import { formatPageCount } from '../../utils/projectLabels';
import { AppText, Icon, Touchable } from '../common';
import BookCover from '../projects/BookCover';
import PageThumbnail from '../thumbnails/PageThumbnail';
import { COVER_STYLE_LABELS } from './coverLabels';

// Fractions of the list's viewport.
const MAX_COVER_WIDTH = 0.74;
const MAX_COVER_HEIGHT = 0.36;

function getPagesHint(innerPageCount) {
  if (innerPageCount === 0) return 'This book has only a cover. Add its first page.';
  return innerPageCount === 1 ? 'Tap a page to edit it.' : 'Tap to edit. Hold and drag to reorder.';
}

export default function OverviewHeader({ project, pageIds, viewport, onEditCover }) {
  const coverPage = useFocusedSelector((state) => selectPage(state, pageIds[0]));
  const cover = getCover(coverPage);
  const size = fitImageSize(project, {
    width: viewport.width * MAX_COVER_WIDTH,
    height: viewport.height * MAX_COVER_HEIGHT,
  });
  const caption = `${COVER_STYLE_LABELS[cover.coverStyle]} · ${formatPageCount(pageIds.length)}`;

  return (
    <View className="px-1.5 pb-3">
      <Touchable
        label="Edit cover"
        accessibilityHint={caption}
        className="items-center gap-4 rounded-card bg-canvasBackdrop px-4 pb-3 pt-6 dark:bg-surface"
        onPress={onEditCover}
      >
        <BookCover {...cover} {...size} readingDirection={project.readingDirection}>
          <PageThumbnail project={project} page={coverPage} pageIndex={0} width={size.width} />
        </BookCover>
        <View className="flex-row items-center gap-1 self-stretch">
          <AppText variant="caption" color="textMuted" className="flex-1">
            {caption}
          </AppText>
          <Icon name="pencil" size={15} color="primary" />
          <AppText variant="label" color="primary">
            Edit cover
          </AppText>
        </View>
      </Touchable>
      <AppText variant="subheading" role="heading" className="mt-5">
        Pages
      </AppText>
      <AppText variant="caption" color="textMuted">
        {getPagesHint(pageIds.length - 1)}
      </AppText>
    </View>
  );
}
