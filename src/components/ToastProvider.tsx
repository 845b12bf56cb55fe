import { type ReactNode, useState } from 'react';

import {
  AppToastContext,
  type AppToastMessage,
  ShowToastContext,
} from '@/hooks/useAppToast';

interface ToastProviderProps {
  children: ReactNode;
}

/** Holds the toast that outlives a screen. `ScreenFrame` draws it. */
export const ToastProvider = ({ children }: ToastProviderProps): ReactNode => {
  const [toast, setToast] = useState<AppToastMessage | null>(null);
  return (
    <ShowToastContext value={setToast}>
      <AppToastContext value={toast}>{children}</AppToastContext>
    </ShowToastContext>
  );
};
