import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import useToast from '../../hooks/useToast';
import { selectCurrentPageIndex, selectPageIds } from '../../store/editorSlice';
import { openPage } from '../../store/openProjectThunks';
import { openNewPage } from '../../store/pageThunks';
import { AppText, IconButton } from '../common';

export default function PageSwitcher() {
  const dispatch = useDispatch();
  const { runWithErrorToast } = useToast();
  const pageIds = useSelector(selectPageIds);
  const pageIndex = useSelector(selectCurrentPageIndex);
  const lastIndex = pageIds.length - 1;
  const showPage = (index) => runWithErrorToast(() => dispatch(openPage(pageIds[index])));

  return (
    <View className="flex-row items-center rounded-full border border-border bg-surface">
      <IconButton
        icon="chevron-back"
        label="Previous page"
        disabled={pageIndex === 0}
        onPress={() => showPage(pageIndex - 1)}
      />
      <AppText variant="caption" aria-live="polite" className="min-w-20 text-center">
        {pageIndex === 0 ? 'Cover' : `Page ${pageIndex} of ${lastIndex}`}
      </AppText>
      {pageIndex < lastIndex ? (
        <IconButton
          icon="chevron-forward"
          label="Next page"
          onPress={() => showPage(pageIndex + 1)}
        />
      ) : (
        <IconButton
          icon="add"
          label="Add page"
          color="primary"
          onPress={() => runWithErrorToast(() => dispatch(openNewPage()))}
        />
      )}
    </View>
  );
}
