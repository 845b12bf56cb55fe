import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FailureToast } from '@/components/FailureToast';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { LanguageOption } from '@/components/settings/LanguageOption';
import { useActionContext } from '@/hooks/useActionContext';
import { useLanguage } from '@/hooks/useLanguage';
import { useSettings } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';
import { LANGUAGE_DEFINITIONS } from '@/i18n/languages';
import { type LanguagePreference, LANGUAGES } from '@/types/settings';

export const LanguageScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { settings } = useActionContext();
  const selectedPreference = useSettings().language;
  const activeLanguage = useLanguage();
  const task = useTask();

  const renderOption = (preference: LanguagePreference): ReactNode => (
    <LanguageOption
      key={preference}
      label={
        preference === 'system'
          ? t('language.system')
          : LANGUAGE_DEFINITIONS[preference].name
      }
      language={preference === 'system' ? activeLanguage : preference}
      isSelected={preference === selectedPreference}
      onPress={() =>
        task.runTask('autosave', () => settings.setLanguage(preference))
      }
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('language.title')} />}
      toast={<FailureToast task={task} />}
    >
      <View
        role="radiogroup"
        aria-label={t('language.title')}
        className="gap-3 px-4 pb-4 pt-1"
      >
        <Card>{renderOption('system')}</Card>
        <Card>{LANGUAGES.map(renderOption)}</Card>
      </View>
    </Screen>
  );
};
