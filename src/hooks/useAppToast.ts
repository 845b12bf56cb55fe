import { createContext, use } from 'react';

import type { Tone } from '@/components/tones';

export interface AppToastMessage {
  tone: Tone;
  message: string;
}

/** Null outside `ToastProvider` and while there is no message. */
export const AppToastContext = createContext<AppToastMessage | null>(null);

export const ShowToastContext = createContext<
  (toast: AppToastMessage | null) => void
>(() => undefined);

/** Returns a stable function that shows a toast on whichever screen has focus; null hides it. */
export const useAppToast = (): ((toast: AppToastMessage | null) => void) =>
  use(ShowToastContext);
