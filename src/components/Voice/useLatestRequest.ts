import { useEffect, useRef, useState } from 'react';

/** Runs one request at a time, and drops a reply that arrives after `cancelRequest` or unmounting. */
export function useLatestRequest() {
  const pendingRequestRef = useRef<Promise<unknown>>(null);
  const [isPending, setIsPending] = useState(false);

  useEffect(
    () => () => {
      pendingRequestRef.current = null;
    },
    [],
  );

  function cancelRequest() {
    pendingRequestRef.current = null;
    setIsPending(false);
  }

  /** Resolves to null when the reply is dropped, or when another request is pending. */
  async function runRequest<Reply>(sendRequest: () => Promise<Reply>): Promise<Reply | null> {
    if (pendingRequestRef.current) return null;
    const request = sendRequest();
    pendingRequestRef.current = request;
    setIsPending(true);
    const reply = await request;
    if (pendingRequestRef.current !== request) return null;
    cancelRequest();
    return reply;
  }

  return { isPending, runRequest, cancelRequest };
}
