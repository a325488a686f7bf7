import { useState } from 'react';

import { showToast } from '@/store/toast';

interface AsyncAction {
  isRunning: boolean;
  run: (action: () => Promise<void>) => void;
}

/** Tracks an action on device storage or files, and shows `failureMessage` if it rejects. */
export function useAsyncAction(failureMessage: string): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);

  function run(action: () => Promise<void>): void {
    setIsRunning(true);
    void action()
      .catch(() => showToast(failureMessage))
      .finally(() => setIsRunning(false));
  }

  return { isRunning, run };
}
