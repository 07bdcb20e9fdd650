import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useStore } from 'react-redux';

import { describeBrokenLinks } from '../components/book/brokenLinks';
import { formatPageName } from '../document/bookPages';
import {
  applyBackgroundToPages,
  deletePage,
  duplicatePage,
  insertBlankPage,
  movePage,
} from '../store/pageThunks';
import { selectToast, toastDismissed } from '../store/toastSlice';
import useToast from './useToast';

/** The Book overview's actions, with their error and Undo toasts. None of them rejects. */
export default function usePageActions(projectId) {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const { runWithErrorToast, showToast } = useToast();
  const undoToastRef = useRef(null);
  const deletionsRef = useRef(null);

  // An undo action applies to the open book, so its toast must not outlive the screen.
  useEffect(
    () => () => {
      if (selectToast(getState()) === undoToastRef.current) dispatch(toastDismissed());
    },
    [dispatch, getState],
  );

  return useMemo(() => {
    const runAction = (action) => runWithErrorToast(() => dispatch(action));

    function showUndoToast(title, undoActions, description) {
      async function undoChanges() {
        for (const undoAction of undoActions) await runAction(undoAction);
      }
      showToast({ title, description, action: { label: 'Undo', onPress: undoChanges } });
      undoToastRef.current = selectToast(getState());
    }

    /** A deletion joins the ones whose toast still shows, so that their Undo is not lost. */
    async function deletePageWithUndo(pageId, pageIndex) {
      const undoAction = await runAction(deletePage(pageId));
      if (!undoAction) return;
      const previous = deletionsRef.current;
      const isToastShown = previous?.toast === selectToast(getState());
      const undoActions = isToastShown ? [undoAction, ...previous.undoActions] : [undoAction];
      const subject = isToastShown ? `${undoActions.length} pages` : formatPageName(pageIndex);
      const pageIds = isToastShown ? [pageId, ...previous.pageIds] : [pageId];
      showUndoToast(`${subject} deleted`, undoActions, describeBrokenLinks(getState(), pageIds));
      deletionsRef.current = { toast: undoToastRef.current, undoActions, pageIds };
    }

    async function applyBackground(background) {
      const undoAction = await runAction(applyBackgroundToPages(background));
      if (undoAction) showUndoToast('Background applied to all pages', [undoAction]);
    }

    return {
      openEditor: (pageId) => navigation.navigate('Editor', { projectId, pageId }),
      openPreview: (pageIndex) => navigation.navigate('Preview', { projectId, pageIndex }),
      openShare: () => navigation.navigate('Share', { projectId }),
      insertBlankPage: (pageIndex) => runAction(insertBlankPage(pageIndex)),
      duplicatePage: (pageId) => runAction(duplicatePage(pageId)),
      movePage: (fromIndex, toIndex) => runAction(movePage(fromIndex, toIndex)),
      deletePage: deletePageWithUndo,
      applyBackground,
    };
  }, [dispatch, getState, navigation, projectId, runWithErrorToast, showToast]);
}
