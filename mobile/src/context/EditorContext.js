import { createContext, useContext } from 'react';

export const EditorContext = createContext(null);

/** Returns the result of `useEditorController`, plus `sheetTop`: the shared y of the open sheet. */
export function useEditor() {
  return useContext(EditorContext);
}
