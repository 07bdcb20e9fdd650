import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { openPresentation } from '../api/services/presentationService';
import { useDevice } from '../context/ServicesContext';
import { authorizePresentation } from '../store/shareThunks';
import useSignInGate from './useSignInGate';
import useUpdateOffer from './useUpdateOffer';

/**
 * Presents a shared book while mounted: its readers follow `pageIndex`. Returns their count, or
 * null while it connects. After `onError`, the presentation is over.
 */
export default function usePresentation({ projectId, pageIndex, onError }) {
  const dispatch = useDispatch();
  const { keepAwake } = useDevice();
  const runSignedIn = useSignInGate();
  const offerUpdate = useUpdateOffer();
  const presentationRef = useRef(null);
  const [viewerCount, setViewerCount] = useState(null);

  const getPageIndex = useEffectEvent(() => pageIndex);
  const handleError = useEffectEvent(onError);
  const requestAccess = useEffectEvent(async (id) => {
    await offerUpdate(id);
    return runSignedIn(() => dispatch(authorizePresentation(id)));
  });

  useEffect(() => {
    let isMounted = true;
    async function startPresenting() {
      const { session, share } = await requestAccess(projectId);
      if (!isMounted) return;
      presentationRef.current = openPresentation(session, share, {
        pageIndex: getPageIndex(),
        onAudienceChange: setViewerCount,
        onError: (error) => handleError(error),
      });
    }

    startPresenting().catch((error) => isMounted && handleError(error));
    return () => {
      isMounted = false;
      presentationRef.current?.stopPresenting();
    };
  }, [projectId]);

  useEffect(() => {
    presentationRef.current?.turnToPage(pageIndex);
  }, [pageIndex]);

  // A locked phone suspends the app, which would end the presentation.
  useEffect(() => keepAwake.preventScreenLock(), [keepAwake]);

  return viewerCount;
}
