import { useTranslation } from 'react-i18next';

import type { PillProps } from '@/components/Pill';
import { getProjectAlert } from '@/helpers/readiness';
import type { Project, ProjectStatus } from '@/types/project';

/** Only `saved` has a check mark, since the share sheet does not report its result. */
const STATUS_STYLES: Record<ProjectStatus, Omit<PillProps, 'label'>> = {
  draft: { tone: 'neutral', icon: 'pencil' },
  shared: { tone: 'neutral', icon: 'share-variant' },
  saved: { tone: 'success', icon: 'check-circle' },
};

interface StatusDescription {
  /** The alert if there is one, otherwise the status. */
  pill: PillProps;
  statusText: string;
  alertText: string | null;
}

/** Returns a function that describes a project's status and alert on `today`. */
export const useProjectStatus = (
  today: Date,
): ((project: Project) => StatusDescription) => {
  const { t } = useTranslation();
  return (project) => {
    const statusText = t(`status.${project.status}`);
    const alert = getProjectAlert(project, today);
    if (!alert) {
      const pill = { ...STATUS_STYLES[project.status], label: statusText };
      return { pill, statusText, alertText: null };
    }
    const [label, alertText] =
      alert.type === 'problem'
        ? [
            t(`home.remedy.${alert.problem.remedy}`),
            t(`warning.${alert.problem.warning}.title`),
          ]
        : [t('home.unconfirmedHolder'), t('home.unconfirmedHolder')];
    const pill = { tone: 'warning', icon: 'alert', label } as const;
    return { pill, statusText, alertText };
  };
};
