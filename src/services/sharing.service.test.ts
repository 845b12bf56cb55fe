import '@dev/testing/native/install';

import { shareSheet } from '@dev/testing/native/sharing.mock';

import { fileSystemService } from './fileSystem.service';
import { sharingService } from './sharing.service';

it('shares a temporary file with its MIME type', async () => {
  const bytes = Uint8Array.of(1, 2, 3);
  const uri = await fileSystemService.writeTemporaryFile('page.pdf', bytes);

  await sharingService.shareFile(uri, 'application/pdf');

  expect(shareSheet.sharedFiles).toEqual([
    { bytes, mimeType: 'application/pdf' },
  ]);
});
