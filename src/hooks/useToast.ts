import noop from 'lodash/noop';
import { createContext, use } from 'react';

export interface Toast {
  message: string;
  /** The default, `bottom`, leaves Back uncovered. */
  position?: 'top' | 'bottom';
  action?: { label: string; onPress: () => void };
}

export const ToastContext = createContext<(toast: Toast) => void>(noop);

export function useToast(): (toast: Toast) => void {
  return use(ToastContext);
}

/** Returns a function that shows `message` if `operation` rejects. */
export function useFailureToast(): (operation: Promise<unknown>, message: string) => void {
  const showToast = useToast();
  return (operation, message) => {
    operation.catch(() => showToast({ message }));
  };
}
