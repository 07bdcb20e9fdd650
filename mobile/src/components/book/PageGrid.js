import { useState } from 'react';
import { View } from 'react-native';

import { FIRST_PAGE_INDEX } from '../../document/bookPages';
import { fitImageSize } from '../../utils/imageSize';
import { Button } from '../common';
import ReorderableList from '../reorder/ReorderableList';
import OverviewHeader from './OverviewHeader';
import PageCell, { CAPTION_HEIGHT } from './PageCell';

const MIN_COLUMN_COUNT = 3;
const PREFERRED_CELL_WIDTH = 150;
const COLUMN_GAP = 12;
const MAX_THUMBNAIL_ASPECT_RATIO = 1.8;
const MIN_TOUCH_HEIGHT = 44;

function computeGrid(project, gridWidth) {
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / PREFERRED_CELL_WIDTH));
  const maxWidth = Math.floor(gridWidth / columnCount - COLUMN_GAP);
  const { width, height } = fitImageSize(project, {
    width: maxWidth,
    height: maxWidth * MAX_THUMBNAIL_ASPECT_RATIO,
  });
  return { columnCount, box: { width, height: Math.max(MIN_TOUCH_HEIGHT, Math.ceil(height)) } };
}

/** The cover, then the other pages in a grid that a long press reorders. `ref` is the list's. */
export default function PageGrid({ ref, project, pageIds, actions, onAddPage, onShowMenu }) {
  const [layout, setLayout] = useState(null);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A covered screen can be laid out with no size.
    if (width > 0) setLayout({ viewport: { width, height }, ...computeGrid(project, width) });
  }

  const renderPage = ({ item: pageId, index, isDragged }) => (
    <PageCell
      project={project}
      pageId={pageId}
      pageIndex={index + FIRST_PAGE_INDEX}
      box={layout.box}
      isDragged={isDragged}
      onOpen={actions.openEditor}
      onShowMenu={onShowMenu}
    />
  );

  return (
    <View className="mx-2.5 flex-1" onLayout={handleLayout}>
      {layout && (
        <ReorderableList
          ref={ref}
          data={pageIds.slice(FIRST_PAGE_INDEX)}
          keyExtractor={(pageId) => pageId}
          renderItem={renderPage}
          columnCount={layout.columnCount}
          cellHeight={layout.box.height + CAPTION_HEIGHT}
          header={
            <OverviewHeader
              project={project}
              pageIds={pageIds}
              viewport={layout.viewport}
              onEditCover={() => actions.openEditor(pageIds[0])}
            />
          }
          footer={
            <Button
              label="Add a page"
              icon="add"
              variant="secondary"
              className="mx-1.5 mb-4"
              onPress={onAddPage}
            />
          }
          onReorder={(fromIndex, toIndex) =>
            actions.movePage(fromIndex + FIRST_PAGE_INDEX, toIndex + FIRST_PAGE_INDEX)
          }
        />
      )}
    </View>
  );
}
