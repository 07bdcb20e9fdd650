import { createContext, useContext } from 'react';

export const EditorContext = createContext(null);

/** Returns `{ openPanel, closePanel, sheetTop, brush, setBrush }` inside the Editor screen. */
export function useEditor() {
  return useContext(EditorContext);
}
