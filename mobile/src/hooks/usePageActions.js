import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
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
import useToast from './useToast';

/** The Book overview's actions, none of which rejects. `pushChange` is that of `useUndoStack`. */
export default function usePageActions(projectId, pushChange) {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const { runWithErrorToast } = useToast();

  return useMemo(() => {
    const runAction = (action) => runWithErrorToast(() => dispatch(action));

    async function deletePageWithUndo(pageId, pageIndex) {
      const undoAction = await runAction(deletePage(pageId));
      if (!undoAction) return;
      const description = describeBrokenLinks(getState(), pageId);
      pushChange({ title: `${formatPageName(pageIndex)} deleted`, description, undoAction });
    }

    async function applyBackground(background) {
      const undoAction = await runAction(applyBackgroundToPages(background));
      if (undoAction) pushChange({ title: 'Background applied to all pages', undoAction });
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
  }, [dispatch, getState, navigation, projectId, pushChange, runWithErrorToast]);
}
