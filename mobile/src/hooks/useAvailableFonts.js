import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import FONT_CATALOG from '../generated/fonts.json';
import useIsOnline from './useIsOnline';
import useToast from './useToast';

/** Returns the font catalog. Offline, it has only the families and variants on the device. */
export default function useAvailableFonts() {
  const { fontCache } = useServices();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const [offlineFonts, setOfflineFonts] = useState([]);

  useEffect(() => {
    if (!isOnline) fontCache.listOfflineFonts().then(setOfflineFonts, showError);
  }, [fontCache, isOnline, showError]);

  return isOnline ? FONT_CATALOG : offlineFonts;
}
