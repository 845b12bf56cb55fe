import type { ClipboardService } from '@/types/services';

export interface FakeClipboard extends ClipboardService {
  /** Oldest first. */
  readonly copiedTexts: string[];
}

export const createFakeClipboard = (onCopy?: () => void): FakeClipboard => {
  const copiedTexts: string[] = [];
  return {
    copiedTexts,
    copyText: async (text) => {
      copiedTexts.push(text);
      onCopy?.();
    },
  };
};
