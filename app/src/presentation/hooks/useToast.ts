import { createContext } from 'react';
import type { ButtonAction } from '../components/common/Button';
import { useErrorMessage } from './useErrorMessage';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  action?: ButtonAction;
}

type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/** Returns a function that explains an error in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return error => showToast({ message: getErrorMessage(error) });
}
