import { useState } from 'react';

/** Tracks a form's request, one at a time, and keeps its failure for an inline message. */
export default function useFormRequest() {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function runRequest(request) {
    if (isPending) return;
    setIsPending(true);
    setError(null);
    try {
      await request();
    } catch (requestError) {
      setError(requestError);
    }
    setIsPending(false);
  }

  return { isPending, error, runRequest, clearError: () => setError(null) };
}
