import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { recentItemAdded, selectRecentItems } from '../store/settingsSlice';

/**
 * Returns `[recentItems, rememberItem]`. Only the last remembered item is added, when the picker
 * unmounts, so trying many choices neither floods the list nor reorders it under the finger.
 *
 * @param {'colors' | 'fonts' | 'stickers'} listName
 */
export default function useRecentItems(listName) {
  const dispatch = useDispatch();
  const recentItems = useSelector((state) => selectRecentItems(state, listName));
  const lastItemRef = useRef(null);

  useEffect(
    () => () => {
      if (lastItemRef.current) dispatch(recentItemAdded({ listName, item: lastItemRef.current }));
    },
    [dispatch, listName],
  );

  function rememberItem(item) {
    lastItemRef.current = item;
  }

  return [recentItems, rememberItem];
}
