import { useEffect, useRef } from 'react';

/** Returns a getter for the signal that aborts when the component unmounts. */
export function useUnmountSignal(): () => AbortSignal {
  const controllerRef = useRef(new AbortController());
  useEffect(() => {
    // Strict Mode runs the effect twice, and an aborted controller cannot be reused.
    const controller = new AbortController();
    controllerRef.current = controller;
    return () => controller.abort();
  }, []);
  return () => controllerRef.current.signal;
}
