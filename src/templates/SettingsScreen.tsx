import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deleteAllProjects } from '@/actions/deleteProject';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DeleteDialog } from '@/components/DeleteDialog';
import { FailureToast } from '@/components/FailureToast';
import { ListRow } from '@/components/ListRow';
import { OfficialGuidanceRow } from '@/components/OfficialGuidanceRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { PurchaseSection } from '@/components/settings/PurchaseSection';
import { ThemeSelector } from '@/components/settings/ThemeSelector';
import { Toast } from '@/components/Toast';
import { goHome } from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import { useSettings } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';

export const SettingsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const { theme, disclaimerDismissed } = useSettings();
  const task = useTask();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasDeleted, setHasDeleted] = useState(false);

  const deleteAll = (): void =>
    task.runExclusive('delete', async () => {
      await deleteAllProjects(context);
      setHasDeleted(true);
    });

  const showDisclaimer = (): void =>
    task.runTask('autosave', () =>
      context.settings.setDisclaimerDismissed(false).then(goHome),
    );

  const toast =
    hasDeleted && !task.failure ? (
      <Toast
        tone="success"
        message={t('settings.deletedAll')}
        actionLabel={t('common.done')}
        onAction={goHome}
      />
    ) : (
      <FailureToast task={task} />
    );

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />} toast={toast}>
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
            <AppText variant="detail" color="muted" style={{ padding: 16 }}>
              {t('disclaimer')}
            </AppText>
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
          </Card>
        </Section>
        <Card>
          <ListRow
            icon="trash-can-outline"
            color="error"
            title={t('settings.deleteAll')}
            trailingIcon={null}
            isBusy={task.busyOperation === 'delete'}
            onPress={() => setIsConfirming(true)}
          />
        </Card>
        <AppText variant="detail" color="muted" isCentered>
          {t('settings.version', {
            version: context.services.device.appVersion,
          })}
        </AppText>
      </View>
      <DeleteDialog
        isVisible={isConfirming}
        title={t('settings.deleteAllTitle')}
        onConfirm={deleteAll}
        onDismiss={() => setIsConfirming(false)}
      />
    </Screen>
  );
};
