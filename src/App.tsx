import '../global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '@/types/services';

import { AppProviders } from './AppProviders';

const routes = require.context('../app');

interface AppProps {
  services: Services;
}

export const App = ({ services }: AppProps): ReactNode => (
  <AppProviders services={services}>
    <ExpoRoot context={routes} />
  </AppProviders>
);
