import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { reportError, toastShown } from '../store/toastSlice';

export default function useToast() {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      /** @param {{ title, description?, tone?, action?: { label, onPress } }} toast */
      showToast: (toast) => dispatch(toastShown({ tone: 'info', ...toast })),
      showError: (error) => dispatch(reportError(error)),
      /** Runs `task`. A failure becomes an error toast, and the result is then undefined. */
      async runWithErrorToast(task) {
        try {
          return await task();
        } catch (error) {
          dispatch(reportError(error));
          return undefined;
        }
      },
    }),
    [dispatch],
  );
}
