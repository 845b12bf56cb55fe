import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OFFICIAL_HOST, useOfficialSite } from '@/hooks/useOfficialSite';
import type { Task } from '@/hooks/useTask';

import { ListRow } from './ListRow';

interface OfficialGuidanceRowProps {
  task: Task;
}

/** Shows the portal's address and opens it, because look-alike sites exist. */
export const OfficialGuidanceRow = ({
  task,
}: OfficialGuidanceRowProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="book-open-outline"
      title={t('preview.officialGuidance')}
      subtitle={OFFICIAL_HOST}
      trailingIcon="open-in-new"
      onPress={useOfficialSite(task)}
    />
  );
};
