import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { FailureScreen } from '@/templates/FailureScreen';

export const unstable_settings = { anchor: 'index' };

export const ErrorBoundary = ({
  error,
  retry,
}: ErrorBoundaryProps): ReactNode => (
  <FailureScreen cause="crash" error={error} onRetry={retry} />
);

export { RootStack as default } from '@/templates/RootStack';
