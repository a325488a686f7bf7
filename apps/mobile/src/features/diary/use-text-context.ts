import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { allergensQuery } from '@/features/pollen/pollen-queries';
import { useFormatter } from '@/i18n/formatter';

import type { TextContext } from './diary-text';

export function useTextContext(): TextContext {
  const { t } = useTranslation(['diary', 'common']);
  const formatter = useFormatter();
  // Disabled, because opening a diary screen must not send a request.
  const allergens = useQuery({ ...allergensQuery, enabled: false }).data ?? [];
  return { ...formatter, t, allergens };
}
