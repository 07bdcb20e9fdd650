import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '../context/ServicesContext';
import { createSerialQueue } from '../utils/serialQueue';
import useToast from './useToast';

// The error boundary remounts the app, which must not handle its launch URL a second time.
const adaptersWithHandledLaunch = new WeakSet();

/** Calls `handleUrl` for the launch URL and each later one, in turn. A failure becomes a toast. */
export default function useIncomingUrls(handleUrl) {
  const { links } = useDevice();
  const { runWithErrorToast } = useToast();
  const onUrl = useEffectEvent(handleUrl);

  useEffect(() => {
    const enqueueTask = createSerialQueue();
    const enqueueUrl = (getUrl) =>
      runWithErrorToast(() =>
        enqueueTask(async () => {
          const url = await getUrl();
          if (url) await onUrl(url);
        }),
      );

    if (!adaptersWithHandledLaunch.has(links)) {
      adaptersWithHandledLaunch.add(links);
      enqueueUrl(() => links.getInitialUrl());
    }
    return links.subscribe((url) => enqueueUrl(() => url));
  }, [links, runWithErrorToast]);
}
