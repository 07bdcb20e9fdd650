import { useState } from 'react';
import { View } from 'react-native';

import { FIRST_PAGE_INDEX, formatPageName } from '../../document/bookPages';
import useBookPage from '../../hooks/useBookPage';
import { ListRow, Sheet, SliderRow } from '../common';

// In a shorter book, a drag reaches any position without scrolling far.
const MIN_SLIDER_PAGE_COUNT = 10;

export default function PageMenu({ pageId, pageIds, actions, onClose }) {
  const { page } = useBookPage(pageId);
  const pageIndex = pageIds.indexOf(pageId);
  const [slidingIndex, setSlidingIndex] = useState(null);

  function finishSliding(toIndex) {
    setSlidingIndex(null);
    actions.movePage(pageIndex, toIndex);
  }

  const closeAndRun = (runAction) => () => {
    onClose();
    runAction();
  };

  return (
    <Sheet isModal title={formatPageName(pageIndex)} onClose={onClose}>
      <View>
        <ListRow
          icon="play-outline"
          label="Preview from here"
          onPress={closeAndRun(() => actions.openPreview(pageIndex))}
        />
        <ListRow
          icon="copy-outline"
          label="Duplicate"
          onPress={closeAndRun(() => actions.duplicatePage(pageId))}
        />
        <ListRow
          icon="add-circle-outline"
          label="Insert page after"
          onPress={closeAndRun(() => actions.insertBlankPage(pageIndex + 1))}
        />
        {/* The sheet stays open for these two, so that a page can move several steps. */}
        <ListRow
          icon="arrow-back-outline"
          label="Move earlier"
          disabled={pageIndex === FIRST_PAGE_INDEX}
          onPress={() => actions.movePage(pageIndex, pageIndex - 1)}
        />
        <ListRow
          icon="arrow-forward-outline"
          label="Move later"
          disabled={pageIndex === pageIds.length - 1}
          onPress={() => actions.movePage(pageIndex, pageIndex + 1)}
        />
        {pageIds.length >= MIN_SLIDER_PAGE_COUNT && (
          <SliderRow
            label="Move to"
            min={FIRST_PAGE_INDEX}
            max={pageIds.length - 1}
            value={slidingIndex ?? pageIndex}
            onChange={setSlidingIndex}
            onCommit={finishSliding}
          />
        )}
        <ListRow
          icon="color-fill-outline"
          label="Use background on all pages"
          disabled={!page}
          onPress={closeAndRun(() => actions.applyBackground(page.background))}
        />
        <ListRow
          icon="trash-outline"
          label="Delete"
          color="danger"
          onPress={closeAndRun(() => actions.deletePage(pageId, pageIndex))}
        />
      </View>
    </Sheet>
  );
}
