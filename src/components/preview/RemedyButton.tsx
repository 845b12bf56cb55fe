import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openRetake, returnToEditor } from '@/hooks/navigation';
import type { Remedy } from '@/types/checks';
import type { Project } from '@/types/project';

import { ActionButton } from '../ActionButton';
import type { IconName } from '../AppIcon';

const REMEDY_ICONS: Record<Remedy, IconName> = {
  adjust: 'crop',
  retake: 'camera-retake-outline',
  renewPassport: 'passport',
};

interface RemedyButtonProps {
  project: Project;
  remedy: Remedy;
  hasIcon?: boolean;
}

export const RemedyButton = ({
  project,
  remedy,
  hasIcon = false,
}: RemedyButtonProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <ActionButton
      icon={hasIcon ? REMEDY_ICONS[remedy] : undefined}
      label={t(`remedy.${remedy}`)}
      onPress={() =>
        remedy === 'adjust' ? returnToEditor(project.id) : openRetake(project)
      }
    />
  );
};
