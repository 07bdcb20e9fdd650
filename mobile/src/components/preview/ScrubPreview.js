import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatViewLabel, listViewPages } from '../../document/bookViews';
import { selectOpenProject, selectPageIds } from '../../store/editorSlice';
import { shadows } from '../../styles';
import { fitImageSize } from '../../utils/imageSize';
import BookPageThumbnail from '../book/BookPageThumbnail';
import { AppText } from '../common';

const THUMBNAIL_BOX = { width: 120, height: 130 };

/** The pages under the scrubber's thumb. */
export default function ScrubPreview({ layout, viewIndex }) {
  const project = useSelector(selectOpenProject);
  const pageIds = useSelector(selectPageIds);
  const { width } = fitImageSize(project, THUMBNAIL_BOX);

  return (
    <View
      className="m-2 items-center gap-2 rounded-control bg-surface p-2"
      style={shadows.floating}
    >
      <View
        className={`gap-px border border-border bg-border ${layout.direction < 0 ? 'flex-row-reverse' : 'flex-row'}`}
      >
        {listViewPages(viewIndex, layout).map((pageIndex) => (
          <BookPageThumbnail
            key={pageIndex}
            project={project}
            pageId={pageIds[pageIndex]}
            pageIndex={pageIndex}
            width={width}
          />
        ))}
      </View>
      <AppText variant="caption">{formatViewLabel(viewIndex, layout)}</AppText>
    </View>
  );
}
