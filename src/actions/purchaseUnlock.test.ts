import {
  createTestContext,
  restartContext,
  type TestContext,
} from '@dev/testing/actionHarness';

import { isAwaitingApproval } from '@/stores/entitlement.store';

import {
  observePurchases,
  purchaseUnlock,
  restoreUnlock,
} from './purchaseUnlock';

const isUnlocked = ({ entitlement }: TestContext): boolean =>
  entitlement.getState().unlock.unlocked;

describe('purchaseUnlock', () => {
  it('returns unlocked and sets unlock.unlocked', async () => {
    const context = await createTestContext();

    expect(await purchaseUnlock(context)).toBe('unlocked');
    expect(isUnlocked(context)).toBe(true);
  });

  it.each([
    ['cancel', 'cancelled'],
    ['unavailable', 'unavailable'],
    ['error', 'error'],
    ['pending', 'pending'],
  ] as const)(
    'does not unlock with billing behavior %s and returns %s',
    async (behavior, expected) => {
      const context = await createTestContext({ billing: { behavior } });

      expect(await purchaseUnlock(context)).toBe(expected);
      expect(isUnlocked(context)).toBe(false);
    },
  );

  it('unlocks on a full disk', async () => {
    const context = await createTestContext();
    context.services.storage.isDiskFull = true;

    expect(await purchaseUnlock(context)).toBe('unlocked');
    expect(isUnlocked(context)).toBe(true);
  });
});

describe('a pending purchase', () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await createTestContext({ billing: { behavior: 'pending' } });
    await purchaseUnlock(context);
  });

  afterEach(() => jest.restoreAllMocks());

  it('makes restoreUnlock return pending', async () => {
    expect(await restoreUnlock(context)).toBe('pending');
  });

  it('stays pending after an offline restart', async () => {
    context.services.billing.behavior = 'unavailable';

    const { entitlement } = await restartContext(context);

    expect(isAwaitingApproval(entitlement.getState())).toBe(true);
  });

  it('expires 24 hours after the last report', () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 24 * 60 * 60 * 1000);

    expect(isAwaitingApproval(context.entitlement.getState())).toBe(false);
  });

  it('is cleared when the query no longer lists it', async () => {
    context.services.billing.purchaseState = 'none';

    expect(await restoreUnlock(context)).toBe('nothingToRestore');
  });

  it('unlocks when it is approved', async () => {
    await context.services.billing.approvePendingPurchase();

    expect(isUnlocked(context)).toBe(true);
  });

  it('unlocks at the next start when it was approved while the app was closed', async () => {
    context.services.billing.purchaseState = 'synced';

    expect(isUnlocked(await restartContext(context))).toBe(true);
  });
});

describe('observePurchases', () => {
  it('ignores another product', async () => {
    const context = await createTestContext();
    const spy = jest.spyOn(context.services.billing, 'observePurchases');
    observePurchases(context);

    await spy.mock.calls[0]![0].onOwned('com.bingkai.app.other');

    expect(isUnlocked(context)).toBe(false);
  });
});

describe('restoreUnlock', () => {
  it('unlocks with a prior purchase', async () => {
    const context = await createTestContext({
      billing: { purchaseState: 'restorable' },
    });

    expect(await restoreUnlock(context)).toBe('unlocked');
    expect(isUnlocked(context)).toBe(true);
  });

  it('returns nothingToRestore without a prior purchase', async () => {
    expect(await restoreUnlock(await createTestContext())).toBe(
      'nothingToRestore',
    );
  });

  it.each([
    ['unavailable', 'unavailable'],
    ['error', 'restoreFailed'],
  ] as const)('maps billing behavior %s to %s', async (behavior, expected) => {
    const context = await createTestContext({ billing: { behavior } });

    expect(await restoreUnlock(context)).toBe(expected);
  });

  it('returns alreadyUnlocked when the query fails in an unlocked app', async () => {
    const context = await createTestContext();
    await purchaseUnlock(context);
    context.services.billing.behavior = 'unavailable';

    expect(await restoreUnlock(context)).toBe('alreadyUnlocked');
  });

  it.each([
    ['fails', { behavior: 'unavailable' }],
    ['is empty', { purchaseState: 'none' }],
  ])('keeps the unlock when the query %s', async (_description, storeState) => {
    const context = await createTestContext();
    await purchaseUnlock(context);
    Object.assign(context.services.billing, storeState);

    await restoreUnlock(context);

    expect(isUnlocked(await restartContext(context))).toBe(true);
  });
});
