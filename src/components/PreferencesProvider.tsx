import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useActionContext } from '@/hooks/useActionContext';
import { LanguageContext } from '@/hooks/useLanguage';
import { useSettings } from '@/hooks/useStores';
import { createI18n } from '@/i18n/createI18n';
import { resolveLanguage } from '@/i18n/resolveLanguage';
import { PALETTES } from '@/theme/tokens';

import { ThemeScope } from './ThemeScope';

interface PreferencesProviderProps {
  children: ReactNode;
}

/** Applies the language and appearance settings. */
export const PreferencesProvider = ({
  children,
}: PreferencesProviderProps): ReactNode => {
  const { appearance, device } = useActionContext().services;
  const settings = useSettings();

  const systemLanguage = resolveLanguage(device.useLanguageTags());
  const language =
    settings.language === 'system' ? systemLanguage : settings.language;
  const i18n = useMemo(() => createI18n(language), [language]);

  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = settings.theme === 'system' ? systemScheme : settings.theme;

  useLayoutEffect(
    () => appearance.setThemePreference(settings.theme),
    [appearance, settings.theme],
  );
  useLayoutEffect(
    () => appearance.setWindowColor(PALETTES[scheme].background),
    [appearance, scheme],
  );

  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>
        <ThemeScope scheme={scheme}>{children}</ThemeScope>
      </I18nextProvider>
    </LanguageContext>
  );
};
