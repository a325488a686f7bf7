import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ModalSheet } from './ModalSheet';

interface ConfirmationSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  busy,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalSheet visible={visible} title={title} onClose={onCancel}>
      <AppText variant="prose" secondary>
        {message}
      </AppText>
      <ActionButton variant="destructive" label={confirmLabel} busy={busy} onPress={onConfirm} />
      <ActionButton variant="tonal" label={cancelLabel ?? t('action.cancel')} onPress={onCancel} />
    </ModalSheet>
  );
}
