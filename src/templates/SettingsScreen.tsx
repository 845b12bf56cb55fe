import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { shareDiagnostics } from '@/actions/shareDiagnostics';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FailureToast } from '@/components/FailureToast';
import { ListRow } from '@/components/ListRow';
import { OfficialGuidanceRow } from '@/components/OfficialGuidanceRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { DeleteAllRow } from '@/components/settings/DeleteAllRow';
import { PurchaseSection } from '@/components/settings/PurchaseSection';
import { ThemeSelector } from '@/components/settings/ThemeSelector';
import { goHome } from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import { useSettings } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';

export const SettingsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const { theme, disclaimerDismissed } = useSettings();
  const task = useTask();

  const showDisclaimer = (): void =>
    task.runTask('autosave', () =>
      context.settings.setDisclaimerDismissed(false).then(goHome),
    );

  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} />}
      toast={<FailureToast task={task} />}
    >
      <View className="gap-5 px-4 pb-4 pt-1">
        <Section title={t('settings.appearance')}>
          <ThemeSelector
            theme={theme}
            onChange={(value) =>
              task.runTask('autosave', () => context.settings.setTheme(value))
            }
          />
        </Section>
        <PurchaseSection />
        <Section title={t('settings.about')}>
          <Card>
            <View className="p-4">
              <AppText variant="detail" color="muted">
                {t('disclaimer')}
              </AppText>
            </View>
            {disclaimerDismissed && (
              <ListRow
                icon="information-outline"
                title={t('settings.showNotice')}
                onPress={showDisclaimer}
              />
            )}
            <OfficialGuidanceRow task={task} />
            <ListRow
              icon="shield-lock-outline"
              title={t('privacy.title')}
              onPress={() => router.navigate('/privacy')}
            />
            <ListRow
              icon="file-document-outline"
              title={t('settings.diagnostics')}
              subtitle={t('settings.diagnosticsHint')}
              trailingIcon="share-variant"
              isBusy={task.busyOperation === 'share'}
              onPress={() =>
                task.runExclusive('share', () => shareDiagnostics(context))
              }
            />
          </Card>
        </Section>
        <Card>
          <DeleteAllRow task={task} />
        </Card>
        <AppText variant="detail" color="muted" isCentered>
          {t('settings.version', {
            version: context.services.device.appVersion,
          })}
        </AppText>
      </View>
    </Screen>
  );
};
