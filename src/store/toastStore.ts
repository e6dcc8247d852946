import { create } from 'zustand';
import { getErrorText } from '../i18n/errorText';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

/** Replaces the current toast. An open sheet covers toasts, so a sheet shows its errors inline. */
export function showToast(toast: Toast) {
  useToastStore.setState({ toast });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

export function showErrorToast(error: unknown) {
  showToast({ message: getErrorText(error), isError: true });
}
