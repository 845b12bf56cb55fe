import type { HapticsService } from '@/types/services';

type FeedbackKind = Parameters<HapticsService['playFeedback']>[0];

interface FakeHaptics extends HapticsService {
  readonly playedFeedback: FeedbackKind[];
}

export const createFakeHaptics = (): FakeHaptics => {
  const playedFeedback: FeedbackKind[] = [];
  return {
    playedFeedback,
    playFeedback: (kind) => {
      playedFeedback.push(kind);
    },
  };
};
