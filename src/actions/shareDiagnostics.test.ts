import { createTestContext } from '@dev/testing/actionHarness';

import { shareDiagnostics } from './shareDiagnostics';

const readReport = async (error: Error): Promise<string> => {
  const context = await createTestContext();
  context.services.errorLog.recordError('save', error);
  await shareDiagnostics(context);
  return Buffer.from(context.services.sharing.sharedFiles[0].bytes).toString();
};

describe('shareDiagnostics', () => {
  it('shares the version, the device and the log', async () => {
    expect(JSON.parse(await readReport(new TypeError('failed')))).toMatchObject(
      {
        appVersion: expect.any(String),
        device: expect.any(String),
        errors: [{ operation: 'save', errorClass: 'TypeError' }],
      },
    );
  });

  it('omits the text of an error message', async () => {
    const report = await readReport(
      new Error('Cannot write /cache/visa-photo-alex.jpg'),
    );

    expect(report).not.toMatch(/alex|cache/);
  });
});
