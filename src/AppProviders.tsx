import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createActionContext } from '@/actions/context';
import { observePurchases } from '@/actions/purchaseUnlock';
import { startApp } from '@/actions/startApp';
import { PreferencesProvider } from '@/components/PreferencesProvider';
import { AppContext } from '@/hooks/useActionContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { FailureScreen } from '@/templates/FailureScreen';
import { FONT_FILES } from '@/theme/typography';
import type { Services } from '@/types/services';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Hides the splash screen after the fonts and stores have loaded, so default state is never rendered. */
export const AppProviders = ({
  services,
  children,
}: AppProvidersProps): ReactNode => {
  const [context] = useState(() => createActionContext(services));
  const startup = useAsyncValue(
    useCallback(() => startApp(context), [context]),
  );
  const [areFontsLoaded, fontError] = useFonts({
    ...FONT_FILES,
    ...MaterialCommunityIcons.font,
  });
  const isReady =
    startup.status !== 'loading' && (areFontsLoaded || fontError !== null);
  const hasLoaded = startup.status === 'loaded';

  useEffect(
    () => (hasLoaded ? observePurchases(context) : undefined),
    [hasLoaded, context],
  );

  useEffect(() => {
    if (isReady) services.appearance.hideSplashScreen();
  }, [isReady, services]);

  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          {isReady && (
            <PreferencesProvider>
              {startup.status === 'failed' ? (
                <FailureScreen
                  cause="load"
                  error={startup.error}
                  onRetry={startup.retry}
                />
              ) : (
                children
              )}
            </PreferencesProvider>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
};
