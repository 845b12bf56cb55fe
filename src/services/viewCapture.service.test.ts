import '@dev/testing/native/install';

import { listAppFiles } from '@dev/testing/native/disk';
import { createImageFile } from '@dev/testing/native/imageFiles';
import { VIEW_SIZE } from '@dev/testing/native/viewShot.mock';
import { createRef } from 'react';

import { viewCaptureService } from './viewCapture.service';

it('returns the bytes of a JPEG', async () => {
  const bytes = await viewCaptureService.captureView(createRef());

  expect(bytes).toEqual(createImageFile(VIEW_SIZE, 'jpeg'));
});

it('leaves no file', async () => {
  await viewCaptureService.captureView(createRef());

  expect(listAppFiles()).toEqual([]);
});
