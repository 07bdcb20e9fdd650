import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatPageName } from '../../../document/bookPages';
import useLayerEditor from '../../../hooks/useLayerEditor';
import useThemeColors from '../../../hooks/useThemeColors';
import { selectOpenProject, selectPageIds } from '../../../store/editorSlice';
import { fitImageSize } from '../../../utils/imageSize';
import BookPageThumbnail from '../../book/BookPageThumbnail';
import { Icon, OptionTile } from '../../common';

const CELL_WIDTH = 76;
const THUMBNAIL_BOX = { width: 52, height: 52 };
const NO_PAGE = { pageId: null, label: 'None' };

const getCellLayout = (options, index) => ({
  length: CELL_WIDTH,
  offset: CELL_WIDTH * index,
  index,
});

export default function PageTab() {
  const { canvasBackdrop } = useThemeColors();
  const project = useSelector(selectOpenProject);
  const pageIds = useSelector(selectPageIds);
  const { layer, editLayer } = useLayerEditor();
  const otherPages = pageIds
    .map((pageId, pageIndex) => ({ pageId, pageIndex, label: formatPageName(pageIndex) }))
    .filter(({ pageId }) => pageId !== layer.pageId);
  const options = [NO_PAGE, ...otherPages];
  const selectedIndex = 1 + otherPages.findIndex(({ pageId }) => pageId === layer.link?.pageId);
  // The page before the selected one stays in view.
  const [initialScrollIndex] = useState(Math.max(0, selectedIndex - 1));

  function selectPage(pageId) {
    if (pageId) editLayer({ link: { type: 'page', pageId } });
    else if (layer.link?.type === 'page') editLayer({ link: null });
  }

  const renderOption = ({ item: { pageId, pageIndex, label }, index }) => (
    <View style={{ width: CELL_WIDTH }}>
      <OptionTile
        label={label}
        backgroundColor={canvasBackdrop}
        isSelected={index === selectedIndex}
        onPress={() => selectPage(pageId)}
      >
        {pageId ? (
          <BookPageThumbnail
            project={project}
            pageId={pageId}
            pageIndex={pageIndex}
            width={fitImageSize(project, THUMBNAIL_BOX).width}
          />
        ) : (
          <Icon name="ban-outline" color="textMuted" />
        )}
      </OptionTile>
    </View>
  );

  return (
    <View className="-mx-2">
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={options}
        getItemLayout={getCellLayout}
        initialScrollIndex={initialScrollIndex}
        keyExtractor={({ label }) => label}
        renderItem={renderOption}
        windowSize={3}
      />
    </View>
  );
}
