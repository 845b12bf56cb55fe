import { AppState } from 'react-native';

import { yieldToEventLoop } from '@/helpers/scheduling';
import { createBillingService } from '@/services/billing.service';
import { createErrorLogService } from '@/services/errorLog.service';

/** Starts the real billing service with a mock listener. */
export const startBilling = async () => {
  const errorLog = createErrorLogService();
  const billing = createBillingService(errorLog);
  const onOwned = jest.fn(async () => undefined);
  const onPendingChange = jest.fn(async () => undefined);
  const unsubscribe = billing.observePurchases({ onOwned, onPendingChange });
  await yieldToEventLoop();
  return { billing, errorLog, onOwned, onPendingChange, unsubscribe };
};

export const returnToForeground = async () => {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await yieldToEventLoop();
};
