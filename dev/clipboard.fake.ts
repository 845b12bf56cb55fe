import type { ClipboardService } from '@/types/services';

interface FakeClipboard extends ClipboardService {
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
