import type { SharedMimeType, SharingService } from '@/types/services';

import type { FakeFileSystem, NamedFile } from './fileSystem.fake';

export interface SharedFile extends NamedFile {
  mimeType: SharedMimeType;
}

interface FakeSharingOptions {
  fileSystem: FakeFileSystem;
  onShare?: (file: SharedFile) => void;
}

interface FakeSharing extends SharingService {
  /** Oldest first. */
  readonly sharedFiles: SharedFile[];
}

export const createFakeSharing = ({
  fileSystem,
  onShare,
}: FakeSharingOptions): FakeSharing => {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    shareFile: async (uri, mimeType) => {
      const file = { ...fileSystem.getTemporaryFile(uri), mimeType };
      sharedFiles.push(file);
      onShare?.(file);
    },
  };
};
