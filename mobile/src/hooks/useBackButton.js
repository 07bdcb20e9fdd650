import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '../context/ServicesContext';

/** Handles Android's back button while enabled. The handler that was enabled last runs. */
export default function useBackButton(onPress, isEnabled = true) {
  const { backButton } = useDevice();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return backButton.subscribe(() => handlePress());
  }, [backButton, isEnabled]);
}
