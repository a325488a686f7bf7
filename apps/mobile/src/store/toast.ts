import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState(({ toast }) => ({ toast: { id: (toast?.id ?? 0) + 1, message, action } }));
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
