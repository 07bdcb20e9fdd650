import { createContext, useContext } from 'react';

export const ColorSourceContext = createContext(null);

/**
 * Returns null outside the Editor.
 *
 * @returns {{ getPageColors: () => string[], startEyedropper: (onPick: Function) => void } | null}
 */
export function useColorSource() {
  return useContext(ColorSourceContext);
}
