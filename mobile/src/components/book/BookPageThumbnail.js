import { View } from 'react-native';

import useBookPage from '../../hooks/useBookPage';
import { AppText, Icon } from '../common';
import PageThumbnail from '../thumbnails/PageThumbnail';

/** The thumbnail of a page of the open book, which it loads on demand. `width` is in points. */
export default function BookPageThumbnail({ project, pageId, pageIndex, width }) {
  const { page, isUnreadable } = useBookPage(pageId);
  return (
    <View>
      <PageThumbnail project={project} page={page} pageIndex={pageIndex} width={width} />
      {isUnreadable && (
        <View className="absolute inset-0 items-center justify-center bg-dangerTint">
          <Icon name="alert-circle-outline" color="danger" />
          <AppText variant="caption" color="danger" numberOfLines={1}>
            Damaged
          </AppText>
        </View>
      )}
    </View>
  );
}
