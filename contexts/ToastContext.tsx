import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { ToastView, type Toast } from '@/components/modals/ToastView';
import { useRequiredContext } from '@/hooks/useRequiredContext';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

interface ToastControls {
  /** Replaces the current toast. */
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
}

const ToastContext = createContext<ToastControls | null>(null);
const ToastHeightContext = createContext(0);

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [height, setHeight] = useState(0);
  const controls = useMemo<ToastControls>(
    () => ({ showToast: setToast, dismissToast: () => setToast(null) }),
    []
  );

  useEffect(() => {
    if (!toast) return undefined;
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration =
      toast.actions || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(controls.dismissToast, duration);
    return () => clearTimeout(timeout);
  }, [toast, controls]);

  return (
    <ToastContext value={controls}>
      <ToastHeightContext value={toast ? height : 0}>
        {children}
      </ToastHeightContext>
      {toast && (
        <ToastView
          toast={toast}
          onDismiss={controls.dismissToast}
          onHeightChange={setHeight}
        />
      )}
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/** 0 when no toast is shown. */
export function useToastHeight(): number {
  return useContext(ToastHeightContext);
}
