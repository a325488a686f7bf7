import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns epoch milliseconds, updated at the start of each minute and when the app resumes. */
export function useNow(): number {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setTimeout(updateNow, millisecondsInMinute - (now % millisecondsInMinute));
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);

  return now;
}
