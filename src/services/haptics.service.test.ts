import '@dev/testing/native/install';

import { haptics } from '@dev/testing/native/haptics.mock';

import { hapticsService } from './haptics.service';

it.each(['shutter', 'selection', 'success'] as const)(
  'plays %s feedback without the VIBRATE permission',
  (kind) => {
    hapticsService.playFeedback(kind);

    expect(haptics.playCount).toBe(1);
  },
);
