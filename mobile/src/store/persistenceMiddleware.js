import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

import { pagesLoaded, projectClosed, projectOpened } from './editorSlice';
import { saveOpenProject } from './openProjectThunks';
import { saveFailed } from './saveFailureSlice';
import { selectSettings } from './settingsSlice';
import { reportError } from './toastSlice';

const AUTOSAVE_DELAY_MS = 2000;
const RETRY_DELAY_MS = 10_000;

const isStorageAction = isAnyOf(projectOpened, projectClosed, pagesLoaded);

function isProjectEdit(action, { editor }, { editor: previousEditor }) {
  return (
    !isStorageAction(action) &&
    ['project', 'pageIds', 'pagesById'].some((key) => editor[key] !== previousEditor[key])
  );
}

/** Autosaves the open project, retries a failed save, and writes the settings when they change. */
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
    actionCreator: saveFailed,
    async effect(action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(RETRY_DELAY_MS);
      // The user has seen the error. Another failure dispatches `saveFailed` for the next retry.
      await dispatch(saveOpenProject()).catch(() => {});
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
