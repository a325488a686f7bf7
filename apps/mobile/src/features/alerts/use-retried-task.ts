import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsOnline } from '@/api/connectivity';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * millisecondsInMinute;

export interface Task {
  /** Identifies the task's input. The task runs again when it changes. */
  key: string;
  run: () => Promise<void>;
}

/** A task stays `failed` during its timed retries. */
export type TaskStatus = 'pending' | 'failed' | 'completed';

/**
 * Runs `task` until it succeeds, with backoff and on reconnecting. Attempts never overlap and a
 * replaced task is dropped, so the last one wins. A null `task` counts as completed.
 */
export function useRetriedTask(task: Task | null): TaskStatus {
  const [progress, setProgress] = useState<{ taskKey: string | null; status: TaskStatus }>();
  const lastAttempt = useRef(Promise.resolve());
  const completedKey = useRef<string | null | undefined>(null);
  const isOnline = useIsOnline();
  const taskKey = task?.key ?? null;
  const runTask = useEffectEvent(() => task?.run());

  useEffect(() => {
    let isReplaced = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function attemptTask(retryDelayMs: number): Promise<void> {
      if (isReplaced || completedKey.current === taskKey) return;
      // A failed attempt can still have taken effect, which undoes the completed task.
      completedKey.current = undefined;
      if (retryDelayMs === FIRST_RETRY_DELAY_MS) setProgress({ taskKey, status: 'pending' });
      try {
        await runTask();
        completedKey.current = taskKey;
        setProgress({ taskKey, status: 'completed' });
      } catch {
        if (isReplaced) return;
        setProgress({ taskKey, status: 'failed' });
        retryTimer = setTimeout(
          () => queueAttempt(Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS)),
          retryDelayMs,
        );
      }
    }

    function queueAttempt(retryDelayMs: number): void {
      lastAttempt.current = lastAttempt.current.then(() => attemptTask(retryDelayMs));
    }

    queueAttempt(FIRST_RETRY_DELAY_MS);
    return () => {
      isReplaced = true;
      clearTimeout(retryTimer);
    };
  }, [taskKey, isOnline]);

  if (task === null) return 'completed';
  return progress?.taskKey === taskKey ? progress.status : 'pending';
}
