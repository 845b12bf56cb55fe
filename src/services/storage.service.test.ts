import '@dev/testing/native/install';

import { database } from '@dev/testing/native/asyncStorage.mock';
import { disk } from '@dev/testing/native/disk';

import { storageService } from './storage.service';

it('reads only the entries under the prefix', async () => {
  await storageService.setItem('project/1', 'a');
  await storageService.setItem('settings', 'b');

  expect(await storageService.readEntries('project/')).toEqual([
    ['project/1', 'a'],
  ]);
});

it('removes an entry', async () => {
  await storageService.setItem('project/1', 'a');

  await storageService.removeItem('project/1');

  expect(await storageService.readEntries('project/')).toEqual([]);
});

it('rejects readEntries when the database fails', async () => {
  database.error = new Error('Database Error');

  await expect(storageService.readEntries('')).rejects.toBe(database.error);
});

it('rejects a write to a full disk with storageFull', async () => {
  disk.writableBytes = 0;

  await expect(storageService.setItem('settings', 'a')).rejects.toMatchObject({
    code: 'storageFull',
  });
});

it('rethrows any other write error', async () => {
  database.error = new Error('Database Error');

  await expect(storageService.setItem('settings', 'a')).rejects.toBe(
    database.error,
  );
});
