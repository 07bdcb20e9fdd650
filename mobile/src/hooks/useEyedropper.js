import { useState } from 'react';
import { Keyboard } from 'react-native';

/** Tracks a color picker's request for a color from the canvas. Closing `panel` cancels it. */
export default function useEyedropper(panel) {
  const [request, setRequest] = useState(null);

  return {
    isActive: request !== null && request.panel === panel,
    start(onPick) {
      Keyboard.dismiss();
      setRequest({ panel, onPick });
    },
    finish(color) {
      setRequest(null);
      request.onPick(color);
    },
    cancel: () => setRequest(null),
  };
}
