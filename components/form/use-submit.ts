import { useState } from 'react';

import { getErrorMessage } from '@/utils/toasts';

interface Submission {
  submit: () => void;
  /** The message of the error that the last submission threw. */
  error: string | null;
}

/** Keeps a form's error for display beside its field, so that what was typed stays on screen. */
export function useSubmit(action: () => void): Submission {
  const [error, setError] = useState<string | null>(null);

  function submit(): void {
    try {
      action();
      setError(null);
    } catch (thrown) {
      setError(getErrorMessage(thrown));
    }
  }

  return { submit, error };
}
