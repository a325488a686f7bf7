import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { dismissToast, useToastStore } from '@/store/toast';
import { cornerRadius, spacing } from '@/theme/tokens';

const TOAST_DURATION_MS = 6000;
/** Height of the tab bar or of a footer button, which the toast must not cover. */
const BOTTOM_OFFSET = 68;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={TOAST_DURATION_MS}
      action={toast.action}
      onDismiss={dismissToast}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  toast: { marginHorizontal: spacing.gutter, borderRadius: cornerRadius.button },
});
