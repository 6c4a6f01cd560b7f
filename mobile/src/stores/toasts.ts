import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Action } from '~/components/ui/Button';
import { logError } from '~/lib/errors/errorLog';
import { messageOf } from '~/lib/messageOf';

export interface Toast {
  message: string;
  action?: Action;
  failed?: boolean;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

function show(next: Toast) {
  useToastStore.setState({ toast: next });
  AccessibilityInfo.announceForAccessibility(next.message);
}

export const toast = (message: string, action?: Action) => show({ message, action });

export function toastError(error: unknown): void {
  logError('action', error);
  show({ message: messageOf(error), failed: true });
}

export const clearToast = () => useToastStore.setState({ toast: null });
