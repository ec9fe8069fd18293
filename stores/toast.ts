import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The distance in dp from the bottom inset to the top of the focused screen's footer. */
  footerTop: number;
}

export const useToast = create<ToastState>(() => ({ toast: null, footerTop: 0 }));

export function setToastFooterTop(footerTop: number): void {
  useToast.setState({ footerTop });
}

export function showToast(message: string, action?: Toast['action']): void {
  useToast.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
