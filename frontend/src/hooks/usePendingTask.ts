import { useRef, useState } from 'react';

interface PendingTask {
  isPending: boolean;
  /** Does nothing while an earlier task is pending, so that a double tap acts once. */
  startTask: (task: () => Promise<unknown>) => void;
}

export function usePendingTask(): PendingTask {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that disables the control.
  const isPendingRef = useRef(false);

  function startTask(task: () => Promise<unknown>): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    void task().finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { isPending, startTask };
}
