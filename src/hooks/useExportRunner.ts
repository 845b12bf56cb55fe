import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import type { ExportResult } from '@/types/export';

import { useActionContext } from './useActionContext';
import type { Operation } from './useErrorMessage';
import { useFocusRef } from './useFocusRef';
import type { Task } from './useTask';

export type CompletedExport = Exclude<ExportResult, { outcome: 'locked' }>;

export interface ExportRequest {
  operation: Operation;
  exportFiles(): Promise<ExportResult>;
  onExported(result: CompletedExport): void;
}

/** Runs exports in `task`. One that the free limit blocks opens the paywall, and resumes after a purchase. */
export const useExportRunner = ({
  runExclusive,
}: Task): ((request: ExportRequest) => void) => {
  const { entitlement } = useActionContext();
  const isFocused = useFocusRef();
  const blockedRequest = useRef<ExportRequest | null>(null);

  const runRequest = useCallback(
    (request: ExportRequest) =>
      runExclusive(request.operation, async () => {
        const result = await request.exportFiles();
        if (result.outcome !== 'locked') return request.onExported(result);
        blockedRequest.current = request;
        if (isFocused.current) router.navigate('/paywall');
      }),
    [isFocused, runExclusive],
  );

  useFocusEffect(
    useCallback(() => {
      const request = blockedRequest.current;
      blockedRequest.current = null;
      if (request && entitlement.getState().unlock.unlocked)
        runRequest(request);
    }, [entitlement, runRequest]),
  );

  return runRequest;
};
