import { createSlice } from '@reduxjs/toolkit';

const MAX_RECENT_ITEMS = 16;

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    defaultExportFormat: 'png',
    // With null, the app uses the build's default server.
    customServerUrl: null,
    // `{ email, connectedAt }`. The session token is in secure storage.
    driveAccount: null,
    recentItems: { colors: [], fonts: [], stickers: [] },
  },
  reducers: {
    settingsChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
    recentItemAdded(state, { payload: { listName, item } }) {
      const otherItems = state.recentItems[listName].filter((recentItem) => recentItem !== item);
      state.recentItems[listName] = [item, ...otherItems].slice(0, MAX_RECENT_ITEMS);
    },
  },
});

export const { recentItemAdded, settingsChanged } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;
export const selectRecentItems = (state, listName) => state.settings.recentItems[listName];

export default settingsSlice;
