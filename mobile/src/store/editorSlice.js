import { createSelector, createSlice, original } from '@reduxjs/toolkit';

import { MAX_HISTORY_ENTRIES } from '../constants/limits';

const initialState = {
  project: null,
  pageIds: [],
  // Pages are read on demand, so this holds a subset of `pageIds`.
  pagesById: {},
  currentPageId: null,
  selectedLayerIds: [],
  // By page id: `{ undoStack, redoStack }` of `{ before, after }` page snapshots.
  histories: {},
  // The page as it was before the uncommitted preview, or null when no preview is in progress.
  previewBase: null,
};

function pushHistoryEntry(state, before, after) {
  if (before === after) return;
  const undoStack = state.histories[before.id]?.undoStack ?? [];
  state.histories[before.id] = {
    undoStack: [...undoStack, { before, after }].slice(-MAX_HISTORY_ENTRIES),
    redoStack: [],
  };
}

function commitPreview(state) {
  const { previewBase, pagesById } = original(state);
  if (!previewBase) return;
  pushHistoryEntry(state, previewBase, pagesById[previewBase.id]);
  state.previewBase = null;
}

function storePage(state, page) {
  state.pagesById[page.id] = page;
  if (page.id !== state.currentPageId) return;
  const isOnPage = (layerId) => page.layers.some((layer) => layer.id === layerId);
  if (!state.selectedLayerIds.every(isOnPage)) {
    state.selectedLayerIds = state.selectedLayerIds.filter(isOnPage);
  }
}

const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    projectOpened: (state, { payload: { project, pageIds, pages } }) => ({
      ...initialState,
      project,
      pageIds,
      pagesById: Object.fromEntries(pages.map((page) => [page.id, page])),
      currentPageId: pageIds[0],
    }),
    projectClosed: () => initialState,
    projectChanged(state, { payload: changes }) {
      Object.assign(state.project, changes);
    },
    /** Adds pages read from storage. A page that is already in memory is newer, and stays. */
    pagesLoaded(state, { payload: pages }) {
      for (const page of pages) state.pagesById[page.id] ??= page;
    },
    /** Inserts, removes or reorders pages. `newPages` holds those that are not in memory yet. */
    pageOrderChanged(state, { payload: { pageIds, newPages = [] } }) {
      commitPreview(state);
      state.pageIds = pageIds;
      for (const page of newPages) state.pagesById[page.id] = page;
      if (!pageIds.includes(state.currentPageId)) {
        state.currentPageId = pageIds[0];
        state.selectedLayerIds = [];
      }
    },
    pageSelected(state, { payload: pageId }) {
      commitPreview(state);
      state.currentPageId = pageId;
      state.selectedLayerIds = [];
    },
    layersSelected(state, { payload: layerIds }) {
      commitPreview(state);
      state.selectedLayerIds = layerIds;
    },
    pageEdited(state, { payload: { page, selectedLayerIds } }) {
      commitPreview(state);
      pushHistoryEntry(state, original(state).pagesById[page.id], page);
      if (selectedLayerIds) state.selectedLayerIds = selectedLayerIds;
      storePage(state, page);
    },
    pagePreviewed(state, { payload: page }) {
      state.previewBase ??= original(state).pagesById[page.id];
      storePage(state, page);
    },
    previewCommitted: commitPreview,
    editUndone(state) {
      commitPreview(state);
      const history = state.histories[state.currentPageId];
      const entry = history?.undoStack.pop();
      if (!entry) return;
      history.redoStack.push(entry);
      storePage(state, entry.before);
    },
    editRedone(state) {
      commitPreview(state);
      const history = state.histories[state.currentPageId];
      const entry = history?.redoStack.pop();
      if (!entry) return;
      history.undoStack.push(entry);
      storePage(state, entry.after);
    },
  },
});

export const {
  editRedone,
  editUndone,
  layersSelected,
  pageEdited,
  pageOrderChanged,
  pagePreviewed,
  pageSelected,
  pagesLoaded,
  previewCommitted,
  projectChanged,
  projectClosed,
  projectOpened,
} = editorSlice.actions;

export const selectOpenProject = (state) => state.editor.project;
export const selectIsProjectOpen = (state, projectId) => selectOpenProject(state)?.id === projectId;
export const selectPageIds = (state) => state.editor.pageIds;
export const selectPage = (state, pageId) => state.editor.pagesById[pageId];
export const selectCurrentPage = (state) => selectPage(state, state.editor.currentPageId);
export const selectCurrentPageIndex = ({ editor }) => editor.pageIds.indexOf(editor.currentPageId);
export const selectSelectedLayerIds = (state) => state.editor.selectedLayerIds;

export const selectSelectedLayers = createSelector(
  [selectCurrentPage, selectSelectedLayerIds],
  (page, layerIds) => page?.layers.filter((layer) => layerIds.includes(layer.id)) ?? [],
);

const selectHistory = ({ editor }) => editor.histories[editor.currentPageId];

const selectHasPreviewChanges = (state) =>
  state.editor.previewBase !== null && state.editor.previewBase !== selectCurrentPage(state);

export const selectCanUndo = (state) =>
  selectHasPreviewChanges(state) || selectHistory(state)?.undoStack.length > 0;

export const selectCanRedo = (state) =>
  !selectHasPreviewChanges(state) && selectHistory(state)?.redoStack.length > 0;

export default editorSlice;
