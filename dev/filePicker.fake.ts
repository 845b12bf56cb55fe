import type { FilePickerService, FileSystemService } from '@/types/services';

import type { NamedFile } from './fileSystem.fake';

interface FakeFilePicker extends FilePickerService {
  /** The file that the user picks when there is no `openDialog`; null cancels. */
  selectedFile: NamedFile | null;
}

export const createFakeFilePicker = (
  fileSystem: FileSystemService,
  openDialog?: () => Promise<NamedFile[]>,
): FakeFilePicker => {
  const filePicker: FakeFilePicker = {
    selectedFile: null,
    pickImage: async () => {
      const [file] = (await openDialog?.()) ?? [filePicker.selectedFile];
      if (!file) return null;
      const uri = await fileSystem.writeTemporaryFile(file.name, file.bytes);
      return { uri, origin: 'file', size: null };
    },
  };
  return filePicker;
};
