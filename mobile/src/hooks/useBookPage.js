import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { selectPage } from '../store/editorSlice';
import { loadPages } from '../store/openProjectThunks';
import useFocusedSelector from './useFocusedSelector';

/** Reads a page of the open book on demand. `page` is undefined until it has loaded. */
export default function useBookPage(pageId) {
  const dispatch = useDispatch();
  const page = useFocusedSelector((state) => selectPage(state, pageId));
  const [unreadablePageId, setUnreadablePageId] = useState(null);

  useEffect(() => {
    dispatch(loadPages([pageId])).catch(() => setUnreadablePageId(pageId));
  }, [dispatch, pageId]);

  return { page, isUnreadable: !page && unreadablePageId === pageId };
}
