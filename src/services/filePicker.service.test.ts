import '@dev/testing/native/install';

import { readDiskFile } from '@dev/testing/native/disk';
import { filePicker } from '@dev/testing/native/fileSystem.mock';

import { filePickerService } from './filePicker.service';

it('returns the chosen file', async () => {
  filePicker.selection = Uint8Array.of(1, 2, 3);

  const source = await filePickerService.pickImage();

  expect(readDiskFile(source!.uri)).toEqual(filePicker.selection);
});

it('returns null when the user cancels', async () => {
  expect(await filePickerService.pickImage()).toBeNull();
});
