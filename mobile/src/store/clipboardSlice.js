import { createSlice } from '@reduxjs/toolkit';

const clipboardSlice = createSlice({
  name: 'clipboard',
  initialState: null,
  reducers: {
    /** Payload: `{ layers, sourceProject, assetUris }`. `assetUris` maps an asset path to its copy. */
    layersCopied: (state, { payload: clipboard }) => clipboard,
  },
});

export const { layersCopied } = clipboardSlice.actions;

export const selectClipboard = (state) => state.clipboard;
export const selectCanPaste = (state) => Boolean(state.clipboard);

export default clipboardSlice;
