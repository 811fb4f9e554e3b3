import { createContext } from 'react';

import type { ToastState, ToastStore } from '../store/createToastStore';
import { useRequiredContext } from './useRequiredContext';

export const ToastStoreContext = createContext<ToastStore | null>(null);

export function useToastStore(): ToastStore {
  return useRequiredContext(ToastStoreContext, 'ToastStoreContext');
}

export function useToast(): ToastState['showToast'] {
  return useToastStore().getState().showToast;
}
