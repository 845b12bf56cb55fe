import { type ReactNode, useEffect, useState } from 'react';

import {
  AppToastContext,
  type AppToastMessage,
  ShowToastContext,
} from '@/hooks/useAppToast';

const SUCCESS_DURATION_MS = 6000;

interface ToastProviderProps {
  children: ReactNode;
}

/** Holds the toast that persists across screens. `ScreenFrame` renders it. Only `success` has a timeout. */
export const ToastProvider = ({ children }: ToastProviderProps): ReactNode => {
  const [toast, setToast] = useState<AppToastMessage | null>(null);

  useEffect(() => {
    if (toast?.tone !== 'success') return undefined;
    const timeout = setTimeout(() => setToast(null), SUCCESS_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <AppToastContext value={toast}>{children}</AppToastContext>
    </ShowToastContext>
  );
};
