import { notificationAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { navigateBack } from '@/components/TitleBar';
import { showToast } from '@/store/toast';

import type { ConditionSources } from '../conditions/day-conditions';
import {
  DEFAULT_ENTRY_DETAILS,
  isNoteValid,
  MAX_NOTE_LENGTH,
  type DiaryEntry,
  type EntryFields,
  type Score,
} from '../diary-entry';
import { deleteEntry, saveEntry } from '../storage/entry-operations';

type EntryDraft = Omit<EntryFields, 'score'> & { score: Score | undefined };
type FormError = 'scoreRequired' | 'noteTooLong' | 'saveFailed' | 'deleteFailed';

export interface EntryFormState {
  draft: EntryDraft;
  error: FormError | undefined;
  isWriting: boolean;
  hasUnsavedChanges: boolean;
  updateDraft: (changes: Partial<EntryFields>) => void;
  submitDraft: () => void;
  submitDeletion: () => void;
}

function createDraft(entry: DiaryEntry | undefined): EntryDraft {
  const { symptoms, medication, note } = entry ?? DEFAULT_ENTRY_DETAILS;
  return { score: entry?.score, symptoms, medication, note };
}

/** The form's state. The screen closes after a successful write; a failed one keeps the draft. */
export function useEntryForm(
  date: string,
  entry: DiaryEntry | undefined,
  sources: ConditionSources,
): EntryFormState {
  const { t } = useTranslation('diary');
  const [draft, setDraft] = useState(() => createDraft(entry));
  const [status, setStatus] = useState<'editing' | 'writing' | 'written'>('editing');
  const [error, setError] = useState<FormError>();
  const isModified = JSON.stringify(draft) !== JSON.stringify(createDraft(entry));

  // Runs after the render that disables the unsaved-changes guard.
  useEffect(() => {
    if (status === 'written') navigateBack();
  }, [status]);

  function reportError(formError: FormError): void {
    setError(formError);
    setStatus('editing');
    AccessibilityInfo.announceForAccessibility(
      t(`form.${formError}`, { maxLength: MAX_NOTE_LENGTH }),
    );
  }

  function trackWrite(write: Promise<void>, successMessage: string, failure: FormError): void {
    setStatus('writing');
    write.then(
      () => {
        void notificationAsync();
        showToast(successMessage);
        setStatus('written');
      },
      () => reportError(failure),
    );
  }

  function submitDraft(): void {
    const { score, note } = draft;
    if (score === undefined) return reportError('scoreRequired');
    if (!isNoteValid(note)) return reportError('noteTooLong');
    const fields = { ...draft, score, note: note.trim() };
    trackWrite(saveEntry(date, fields, sources), t('form.saved'), 'saveFailed');
  }

  return {
    draft,
    error,
    isWriting: status !== 'editing',
    hasUnsavedChanges: isModified && status !== 'written',
    updateDraft: (changes) => {
      setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
      setError(undefined);
    },
    submitDraft,
    submitDeletion: () => trackWrite(deleteEntry(date), t('delete.done'), 'deleteFailed'),
  };
}
