import { useCallback, useEffect, useRef, useState } from 'react';

import { showError } from '@/utils/toasts';

interface Task {
  isRunning: boolean;
  /** Starts `operation` unless one is running. A failure is shown as a toast. */
  run: (operation: (signal: AbortSignal) => Promise<void>) => void;
  cancel: () => void;
}

/** Runs one asynchronous operation at a time, and aborts it when the component unmounts. */
export function useTask(): Task {
  const [isRunning, setIsRunning] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  const run = useCallback<Task['run']>((operation) => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setIsRunning(true);
    void operation(controllerRef.current.signal)
      .catch(showError)
      .finally(() => {
        controllerRef.current = null;
        setIsRunning(false);
      });
  }, []);
  const cancel = useCallback(() => controllerRef.current?.abort(), []);

  useEffect(() => cancel, [cancel]);

  return { isRunning, run, cancel };
}
