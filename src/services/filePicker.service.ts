import { File } from 'expo-file-system';

import type { FilePickerService } from '@/types/services';

export const filePickerService: FilePickerService = {
  pickImage: async () => {
    const { result: file } = await File.pickFileAsync({
      mimeTypes: ['image/*'],
    });
    return file && { uri: file.uri, origin: 'file', size: null };
  },
};
