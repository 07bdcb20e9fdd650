import { createSlice } from '@reduxjs/toolkit';

import { projectClosed } from './editorSlice';

/** `{ title, description }` while the open project's last save has failed, and otherwise null. */
const saveFailureSlice = createSlice({
  name: 'saveFailure',
  initialState: null,
  reducers: {
    saveFailed: (state, { payload: failure }) => failure,
    saveSucceeded: () => null,
  },
  extraReducers: (builder) => builder.addCase(projectClosed, () => null),
});

export const { saveFailed, saveSucceeded } = saveFailureSlice.actions;

export const selectSaveFailure = (state) => state.saveFailure;

export default saveFailureSlice;
