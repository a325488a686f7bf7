import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { allergensQuery } from '@/features/pollen/pollen-queries';

import { useConditionSources } from './conditions/use-condition-sources';
import { completeStoredEntries } from './storage/entry-operations';

/**
 * Requests the fixed windows that entries copy from, whatever the diary holds, and completes the
 * stored copies when new data arrives. These are the diary's only requests.
 */
export function useDiaryConditionsSync(): void {
  const sources = useConditionSources('network');
  useQuery(allergensQuery);

  useEffect(() => {
    void completeStoredEntries(sources);
  }, [sources]);
}
