import type { FilePickerService } from '@/types/services';

import type { FakeFileSystem, NamedFile } from './fileSystem.fake';

export interface FakeFilePicker extends FilePickerService {
  /** The file that the user picks; null cancels. */
  selectedFile: NamedFile | null;
}

export const createFakeFilePicker = (
  fileSystem: FakeFileSystem,
): FakeFilePicker => {
  const filePicker: FakeFilePicker = {
    selectedFile: null,
    pickImage: async () => {
      if (!filePicker.selectedFile) return null;
      const { name, bytes } = filePicker.selectedFile;
      const uri = await fileSystem.writeTemporaryFile(name, bytes);
      return { uri, origin: 'file', size: null };
    },
  };
  return filePicker;
};
