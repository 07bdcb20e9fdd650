import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';

import { selectToast, toastDismissed } from '../store/toastSlice';
import useToast from './useToast';

/**
 * Keeps a screen's undoable changes while it is mounted. `pushChange` takes
 * `{ title, description?, undoAction }` and shows a toast with Undo.
 */
export default function useUndoStack() {
  const { dispatch, getState } = useStore();
  const { runWithErrorToast, showToast } = useToast();
  const [lastChange, setLastChange] = useState(undefined);

  const stack = useMemo(() => {
    const changes = [];

    function dismissToast() {
      if (selectToast(getState())?.action?.onPress === undoChange) dispatch(toastDismissed());
    }

    function undoChange() {
      return runWithErrorToast(() => {
        dispatch(changes.at(-1).undoAction);
        changes.pop();
        setLastChange(changes.at(-1));
        dismissToast();
      });
    }

    function pushChange(change) {
      const { title, description } = change;
      changes.push(change);
      setLastChange(change);
      showToast({ title, description, action: { label: 'Undo', onPress: undoChange } });
    }

    return { dismissToast, pushChange, undoChange };
  }, [dispatch, getState, runWithErrorToast, showToast]);

  // An undo action applies to the open project, so its toast must not outlive the screen.
  useEffect(() => stack.dismissToast, [stack]);

  return { lastChange, pushChange: stack.pushChange, undoChange: stack.undoChange };
}
