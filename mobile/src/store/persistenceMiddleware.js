import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

import { pagesLoaded, projectClosed, projectOpened } from './editorSlice';
import { saveOpenProject } from './openProjectThunks';
import { selectSettings } from './settingsSlice';
import { reportError } from './toastSlice';

const AUTOSAVE_DELAY_MS = 2000;

const isStorageAction = isAnyOf(projectOpened, projectClosed, pagesLoaded);

function isProjectEdit(action, { editor }, { editor: previousEditor }) {
  return (
    !isStorageAction(action) &&
    ['project', 'pageIds', 'pagesById'].some((key) => editor[key] !== previousEditor[key])
  );
}

/** Autosaves the open project after its last edit, and writes the settings when they change. */
export function createPersistenceMiddleware({ settingsStorage }) {
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    predicate: isProjectEdit,
    async effect(action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(AUTOSAVE_DELAY_MS);
      await dispatch(saveOpenProject()).catch((error) => dispatch(reportError(error)));
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      selectSettings(state) !== selectSettings(previousState),
    effect: (action, { dispatch, getState }) =>
      settingsStorage
        .writeSettings(selectSettings(getState()))
        .catch((error) => dispatch(reportError(error))),
  });

  return middleware;
}
