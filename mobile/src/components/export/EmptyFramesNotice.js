import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { countEmptyFrames } from '../../store/exportThunks';
import { Notice } from '../common';

/** Without `pageIndex`, it counts the frames of all pages. */
export default function EmptyFramesNotice({ projectId, pageIndex }) {
  const dispatch = useDispatch();
  const [frameCount, setFrameCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(countEmptyFrames(projectId, { pageIndex }))
      .then((count) => isCurrent && setFrameCount(count))
      // The export itself reports an unreadable page.
      .catch(() => {});
    return () => {
      isCurrent = false;
    };
  }, [dispatch, pageIndex, projectId]);

  if (frameCount === 0) return null;
  return (
    <Notice
      title={frameCount === 1 ? 'One photo frame is empty' : `${frameCount} photo frames are empty`}
      description="Empty frames are left out. Tap one on the page to fill it."
    />
  );
}
