import { View } from 'react-native';

import { FIRST_PAGE_INDEX, formatPageName } from '../../document/bookPages';
import useBookPage from '../../hooks/useBookPage';
import { ListRow, Sheet } from '../common';

export default function PageMenu({ pageId, pageIds, actions, onClose }) {
  const { page } = useBookPage(pageId);
  const pageIndex = pageIds.indexOf(pageId);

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
