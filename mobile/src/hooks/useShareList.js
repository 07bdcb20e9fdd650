import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { refreshShares } from '../store/shareThunks';

/** Loads the signed-in account's shares. `shareList` and `error` are absent while it first loads. */
export default function useShareList() {
  const dispatch = useDispatch();
  const [result, setResult] = useState({});

  const reloadShares = useCallback(
    () =>
      dispatch(refreshShares()).then(
        (shareList) => setResult({ shareList }),
        (error) => setResult({ error }),
      ),
    [dispatch],
  );

  useEffect(() => {
    reloadShares();
  }, [reloadShares]);

  function retryLoading() {
    setResult({});
    reloadShares();
  }

  return { ...result, reloadShares, retryLoading };
}
