import { createContext, useContext, type ReactNode } from 'react';

/** The toast of the focused screen, or null. */
export const ToastContext = createContext<ReactNode>(null);

/** Takes its own space in the layout, so that the toast covers no control. */
export function ToastSlot(): ReactNode {
  return useContext(ToastContext);
}
