import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Task } from '@/hooks/useTask';
import { OVERLAY_COLORS } from '@/theme/tokens';

import { LoadingState } from '../LoadingState';

interface ImportOverlayProps {
  task: Task;
}

/** Covers its parent while a photo is imported. */
export const ImportOverlay = ({ task }: ImportOverlayProps): ReactNode => {
  const { t } = useTranslation();
  return (
    task.busyOperation === 'import' && (
      <View
        className="absolute inset-0 items-center justify-center p-4"
        style={{ backgroundColor: OVERLAY_COLORS.scrim }}
      >
        <View className="max-w-full rounded-card border border-raised bg-surface">
          <LoadingState message={t('source.importing')} />
        </View>
      </View>
    )
  );
};
