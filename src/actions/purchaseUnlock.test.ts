import { STORE_PRODUCT } from '@dev/billing.fake';
import {
  createTestContext,
  restartContext,
  type TestContext,
} from '@dev/testing/actionHarness';

import {
  getUnlockPrice,
  observePurchases,
  purchaseUnlock,
  restoreUnlock,
} from './purchaseUnlock';

const isUnlocked = ({ entitlement }: TestContext): boolean =>
  entitlement.getState().unlock.unlocked;

describe('getUnlockPrice', () => {
  it("returns the store's price", async () => {
    expect(await getUnlockPrice(await createTestContext())).toBe(
      STORE_PRODUCT.price,
    );
  });
});

describe('purchaseUnlock', () => {
  it('unlocks', async () => {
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
    'stays locked with store behavior %s',
    async (behavior, expected) => {
      const context = await createTestContext({ billing: { behavior } });

      expect(await purchaseUnlock(context)).toBe(expected);
      expect(isUnlocked(context)).toBe(false);
    },
  );

  it('never shows an unlock that could not be stored', async () => {
    const context = await createTestContext();
    const states: boolean[] = [];
    context.entitlement.subscribe(({ unlock }) => states.push(unlock.unlocked));
    context.services.storage.isDiskFull = true;

    expect(await purchaseUnlock(context)).toBe('error');
    expect(states).not.toContain(true);
  });
});

describe('a pending purchase', () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await createTestContext({ billing: { behavior: 'pending' } });
    await purchaseUnlock(context);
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

    await spy.mock.calls[0]![0]('com.bingkai.app.other');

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

  it('reports that there is nothing to restore', async () => {
    expect(await restoreUnlock(await createTestContext())).toBe(
      'nothingToRestore',
    );
  });

  it('reports an unreachable store', async () => {
    const context = await createTestContext({
      billing: { behavior: 'unavailable' },
    });

    expect(await restoreUnlock(context)).toBe('unavailable');
  });

  it('does not blame the store for a full disk', async () => {
    const context = await createTestContext({
      billing: { purchaseState: 'restorable' },
    });
    context.services.storage.isDiskFull = true;

    expect(await restoreUnlock(context)).toBe('error');
  });

  it.each([
    ['fails', { behavior: 'unavailable' }],
    ['is empty', { purchaseState: 'none' }],
  ])('never revokes when the query %s', async (_description, storeState) => {
    const context = await createTestContext();
    await purchaseUnlock(context);
    Object.assign(context.services.billing, storeState);

    await restoreUnlock(context);

    expect(isUnlocked(await restartContext(context))).toBe(true);
  });
});
