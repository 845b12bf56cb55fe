import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionContext } from '@/hooks/useActionContext';
import type { Task } from '@/hooks/useTask';

import { ListRow } from './ListRow';

const OFFICIAL_HOST = 'evisa.imigrasi.go.id';

interface OfficialGuidanceRowProps {
  task: Task;
}

/** Shows the portal's address and opens it, because look-alike sites exist. */
export const OfficialGuidanceRow = ({
  task,
}: OfficialGuidanceRowProps): ReactNode => {
  const { t } = useTranslation();
  const { linking } = useActionContext().services;
  return (
    <ListRow
      icon="book-open-outline"
      title={t('preview.officialGuidance')}
      subtitle={OFFICIAL_HOST}
      trailingIcon="open-in-new"
      onPress={() =>
        task.runTask('link', () => linking.openUrl(`https://${OFFICIAL_HOST}`))
      }
    />
  );
};
