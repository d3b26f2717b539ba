import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  isSuspended: boolean;
  /** The latest toast that was requested while suspended. */
  deferredToast: Toast | null;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  isSuspended: false,
  deferredToast: null,
}));

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  if (useToastStore.getState().isSuspended) {
    useToastStore.setState({ deferredToast: toast });
    return;
  }
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Defers toasts. The returned function ends the suspension and shows the latest one. */
export function suspendToasts(): () => void {
  useToastStore.setState({ toast: null, isSuspended: true });
  return () => {
    const { deferredToast } = useToastStore.getState();
    useToastStore.setState({ isSuspended: false, deferredToast: null });
    if (deferredToast) showToast(deferredToast);
  };
}
