import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFreeExportsLeft } from '@/actions/freeExports';
import { useEntitlement, useProject, useSettings } from '@/hooks/useStores';

import { Notice } from '../Notice';

interface RetakeCostNoticeProps {
  projectId: string;
}

/** Warns a free user that a retake of an exported project creates a project and needs another export. */
export const RetakeCostNotice = ({
  projectId,
}: RetakeCostNoticeProps): ReactNode => {
  const { t } = useTranslation();
  const project = useProject(projectId);
  const { unlocked } = useEntitlement();
  const freeExportsLeft = getFreeExportsLeft(useSettings());
  if (unlocked || !project?.firstExportedAt) return null;
  // That project has used one of the two free exports.
  return (
    <Notice
      tone="warning"
      message={
        freeExportsLeft > 0
          ? t('source.retakeUsesLastSave')
          : t('source.retakeNeedsUnlock')
      }
    />
  );
};
