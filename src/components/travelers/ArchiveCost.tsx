import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canExportProjects, getExportCost } from '@/actions/freeExports';
import { useEntitlement, useSettings } from '@/hooks/useStores';
import type { Project } from '@/types/project';

import { AppText } from '../AppText';

interface ArchiveCostProps {
  projects: Project[];
}

/** The free saves that exporting `projects` uses. It shows nothing when that is none. */
export const ArchiveCost = ({ projects }: ArchiveCostProps): ReactNode => {
  const { t } = useTranslation();
  const settings = useSettings();
  const unlock = useEntitlement();
  const isAllowed = canExportProjects(projects, settings, unlock);
  const count = projects.filter(
    (project) => getExportCost(project, settings, unlock) === 'freeExport',
  ).length;
  if (isAllowed && count === 0) return null;
  return (
    <AppText variant="detail" color="muted" isCentered>
      {isAllowed ? t('exportAll.cost', { count }) : t('exportAll.locked')}
    </AppText>
  );
};
