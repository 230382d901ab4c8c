import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { getText } from '@/i18n';
import { playHaptic } from '@/lib/haptics';

export interface Toast {
  readonly message: string;
  readonly kind: 'success' | 'warning' | 'error';
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export const useToastStore = create<{ readonly toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast. */
export function showToast(toast: Toast): void {
  playHaptic(toast.kind);
  AccessibilityInfo.announceForAccessibility(toast.message);
  useToastStore.setState({ toast });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({
    kind: 'success',
    message,
    action: { label: getText('common.undo'), onPress: onUndo },
  });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
