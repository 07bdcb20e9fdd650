import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useStore } from 'react-redux';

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

  // An undo action applies to the open book, so its toast must not outlive the screen.
  useEffect(
    () => () => {
      if (selectToast(getState()) === undoToastRef.current) dispatch(toastDismissed());
    },
    [dispatch, getState],
  );

  return useMemo(() => {
    const runAction = (action) => runWithErrorToast(() => dispatch(action));

    async function runUndoableAction(action, title) {
      const undoAction = await runAction(action);
      if (!undoAction) return;
      showToast({ title, action: { label: 'Undo', onPress: () => runAction(undoAction) } });
      undoToastRef.current = selectToast(getState());
    }

    return {
      openEditor: (pageId) => navigation.navigate('Editor', { projectId, pageId }),
      openPreview: (pageIndex) => navigation.navigate('Preview', { projectId, pageIndex }),
      openShare: () => navigation.navigate('Share', { projectId }),
      insertBlankPage: (pageIndex) => runAction(insertBlankPage(pageIndex)),
      duplicatePage: (pageId) => runAction(duplicatePage(pageId)),
      movePage: (fromIndex, toIndex) => runAction(movePage(fromIndex, toIndex)),
      deletePage: (pageId, pageIndex) =>
        runUndoableAction(deletePage(pageId), `${formatPageName(pageIndex)} deleted`),
      applyBackground: (background) =>
        runUndoableAction(applyBackgroundToPages(background), 'Background applied to all pages'),
    };
  }, [dispatch, getState, navigation, projectId, runWithErrorToast, showToast]);
}
