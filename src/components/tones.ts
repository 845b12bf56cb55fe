import type { ColorName } from '@/theme/tokens';

import type { IconName } from './AppIcon';

export type Tone = 'success' | 'warning' | 'error' | 'neutral';

/** Each tone has its own icon shape, so no status depends on color alone. */
export const TONES: Record<
  Tone,
  { icon: IconName; content: ColorName; container: ColorName }
> = {
  success: {
    icon: 'check-circle',
    content: 'primary',
    container: 'primaryContainer',
  },
  warning: { icon: 'alert', content: 'warning', container: 'warningContainer' },
  error: {
    icon: 'alert-circle',
    content: 'error',
    container: 'errorContainer',
  },
  neutral: {
    icon: 'information-outline',
    content: 'muted',
    container: 'raised',
  },
};
