import { createSlice } from '@reduxjs/toolkit';

import { CancellationError, describeError, UserFacingError } from '../utils/errors';

const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /** Payload: `{ tone: 'info' | 'success' | 'error', title, description?, action? }`. */
    toastShown: (state, { payload: toast }) => toast,
    toastDismissed: () => null,
  },
});

export const { toastDismissed, toastShown } = toastSlice.actions;

export const selectToast = (state) => state.toast;

/** Shows an error toast in the user's words. A cancellation shows nothing. */
export const reportError = (error) => (dispatch) => {
  if (error instanceof CancellationError) return;
  if (!(error instanceof UserFacingError)) console.error(error);
  dispatch(toastShown({ tone: 'error', ...describeError(error) }));
};

export default toastSlice;
