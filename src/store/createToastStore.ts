import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastRequest {
  message: string;
  action?: { label: string; onPress: () => void };
  /** A warning shows beside the other toasts, so that it never replaces an Undo. */
  isWarning?: boolean;
}

export interface VisibleToast extends ToastRequest {
  id: number;
}

export interface ToastState {
  toasts: readonly VisibleToast[];
  showToast(request: ToastRequest): void;
  dismissToast(id: number): void;
}

export type ToastStore = StoreApi<ToastState>;

function isReplacedBy(toast: ToastRequest, request: ToastRequest): boolean {
  return toast.message === request.message || (!toast.isWarning && !request.isWarning);
}

export function createToastStore(): ToastStore {
  let toastCount = 0;
  return createStore<ToastState>()((set) => ({
    toasts: [],
    showToast(request) {
      toastCount += 1;
      set(({ toasts }) => ({
        toasts: [
          ...toasts.filter((toast) => !isReplacedBy(toast, request)),
          { ...request, id: toastCount },
        ],
      }));
    },
    dismissToast(id) {
      set(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
    },
  }));
}
