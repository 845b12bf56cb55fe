import { strToU8 } from 'fflate';

import { createFileName } from '@/helpers/fileName';

import type { ActionContext } from './context';

/** Shares a text file with the app version, the device and the error log. */
export const shareDiagnostics = async ({
  services: { device, errorLog, fileSystem, sharing },
}: ActionContext): Promise<void> => {
  const report = {
    appVersion: device.appVersion,
    device: device.description,
    errors: errorLog.getEntries(),
  };
  const fileName = createFileName({
    prefix: 'bingkai-diagnostics',
    travelerName: null,
    date: new Date(),
    extension: 'txt',
  });
  const bytes = strToU8(JSON.stringify(report, null, 2));
  const uri = await fileSystem.writeTemporaryFile(fileName, bytes);
  await sharing.shareFile(uri, 'text/plain');
};
