import { replaceWebLink } from '../document/webLinkReplacement';
import { pageEdited, pagesLoaded, selectIsProjectOpen, selectPage } from './editorSlice';
import { storeSummary } from './libraryThunks';
import { saveOpenProject } from './openProjectThunks';
import { readProject } from './projectThunks';
import { changeShareAccess, selectShareInfo } from './shareThunks';

/** Saves `updatePage` of each page, in an open or closed project. Resolves to the changed count. */
const updateAllPages =
  (projectId, updatePage) =>
  (dispatch, getState, { projects, projectSession }) =>
    projectSession.enqueueTask(async () => {
      const { project, pageIds, readPage } = await dispatch(readProject(projectId));
      const affectedPages = [];
      for (const pageId of pageIds) {
        // An unreadable page must not block the update of the others.
        const page = await readPage(pageId).catch(() => null);
        if (page && updatePage(page) !== page) affectedPages.push(page);
      }
      if (affectedPages.length === 0) return 0;

      if (selectIsProjectOpen(getState(), projectId)) {
        dispatch(pagesLoaded(affectedPages));
        for (const { id } of affectedPages) {
          dispatch(pageEdited({ page: updatePage(selectPage(getState(), id)) }));
        }
        await dispatch(saveOpenProject());
      } else {
        const pagesById = Object.fromEntries(
          affectedPages.map((page) => [page.id, updatePage(page)]),
        );
        await dispatch(storeSummary(await projects.saveProject({ project, pageIds, pagesById })));
      }
      return affectedPages.length;
    });

/**
 * Gives a shared book a new web link, and rewrites its own links and QR codes for the old one.
 * Resolves to the number of pages that changed.
 */
export const resetWebLink = (projectId) => async (dispatch, getState) => {
  const oldWebLink = selectShareInfo(getState(), projectId)?.webLink;
  await dispatch(changeShareAccess(projectId, { resetLink: true }));
  if (!oldWebLink) return 0;
  const { webLink } = selectShareInfo(getState(), projectId);
  return dispatch(updateAllPages(projectId, (page) => replaceWebLink(page, oldWebLink, webLink)));
};
