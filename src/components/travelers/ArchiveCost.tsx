import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { canExportProjects, getExportCost } from '@/actions/freeExports';
import { useEntitlement, useSettings } from '@/hooks/useStores';
import type { Project } from '@/types/project';

import { AppText } from '../AppText';

interface ArchiveCostProps {
  projects: Project[];
}

/** Shows how many free saves an export of `projects` uses. Renders nothing for zero. */
export const ArchiveCost = ({ projects }: ArchiveCostProps): ReactNode => {
  const { t } = useTranslation();
  const settings = useSettings();
  const entitlement = useEntitlement();
  const isAllowed = canExportProjects(projects, settings, entitlement);
  const freeExportCount = projects.filter(
    (project) => getExportCost(project, settings, entitlement) === 'freeExport',
  ).length;
  if (isAllowed && freeExportCount === 0) return null;
  return (
    <AppText variant="detail" color="muted" isCentered>
      {isAllowed
        ? t('exportAll.cost', { count: freeExportCount })
        : t('exportAll.locked')}
    </AppText>
  );
};
