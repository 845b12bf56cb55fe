import { createFakePermission } from '@dev/permission.fake';

import { ensurePermission } from './permissions';

describe('ensurePermission', () => {
  it.each(['granted', 'limited'] as const)(
    'does not prompt with status %s',
    async (status) => {
      const service = createFakePermission(status);

      expect(await ensurePermission(service)).toBe(status);
      expect(service.permission.requestCount).toBe(0);
    },
  );

  it("returns the user's response to the prompt", async () => {
    const service = createFakePermission('undetermined');
    service.permission.response = 'denied';

    expect(await ensurePermission(service)).toBe('denied');
  });
});
