import { useTranslation } from 'react-i18next';

import type { Problem } from '@/types/checks';

interface ProblemText {
  title: string;
  advice: string;
}

/** The wide type admits keys without this context, for which i18next uses the plain message. */
const createContextOptions = (context: string): { context?: string } => ({
  context,
});

/** Returns a function that selects a problem's title and advice by its `warning`, `remedy` and `cause`. */
export const useProblemText = (): ((problem: Problem) => ProblemText) => {
  const { t } = useTranslation();
  return ({ warning, remedy, cause = 'unknown' }) => ({
    title:
      cause === 'unknown'
        ? t(`warning.${warning}.title`, createContextOptions('preview'))
        : t(`mrzCause.${cause}.title`),
    advice:
      cause === 'unknown' || remedy === 'adjust'
        ? t(`warning.${warning}.advice`, createContextOptions(remedy))
        : t(`mrzCause.${cause}.advice`),
  });
};
