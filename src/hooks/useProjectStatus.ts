import { useTranslation } from 'react-i18next';

import type { PillProps } from '@/components/Pill';
import { getProjectAlert } from '@/helpers/readiness';
import type { Project, ProjectStatus } from '@/types/project';

import { useProblemText } from './useProblemText';

/** Only `saved` has a check mark, since the share sheet does not report its result. */
const STATUS_STYLES: Record<ProjectStatus, Omit<PillProps, 'label'>> = {
  draft: { tone: 'neutral', icon: 'pencil' },
  shared: { tone: 'neutral', icon: 'share-variant' },
  saved: { tone: 'success', icon: 'check-circle' },
};

interface StatusDescription {
  /** The alert's remedy if there is an alert, otherwise the status. */
  pill: PillProps;
  hasAlert: boolean;
  /** The status, then the alert's title if there is one. */
  statusTexts: string[];
}

/** Returns a function that describes a project's status and alert on `today`. */
export const useProjectStatus = (
  today: Date,
): ((project: Project) => StatusDescription) => {
  const { t } = useTranslation();
  const getProblemText = useProblemText();

  return (project) => {
    const statusText = t(`status.${project.status}`);
    const alert = getProjectAlert(project, today);
    if (!alert) {
      const pill = { ...STATUS_STYLES[project.status], label: statusText };
      return { pill, hasAlert: false, statusTexts: [statusText] };
    }
    const [title, label] =
      alert.type === 'problem'
        ? [
            getProblemText(alert.problem).title,
            t(`remedy.${alert.problem.remedy}`),
          ]
        : [t('home.unconfirmedHolder'), t('home.confirmHolder')];
    return {
      pill: { tone: 'warning', icon: 'alert', label },
      hasAlert: true,
      statusTexts: [statusText, title],
    };
  };
};
