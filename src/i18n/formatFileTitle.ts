import type { TFunction } from 'i18next';

import type { ProjectKind } from '@/types/project';

/** Returns a title such as "Alex · Visa photo". */
export const formatFileTitle = (
  t: TFunction,
  travelerName: string,
  kind: ProjectKind,
): string =>
  t('traveler.fileTitle', { name: travelerName, file: t(`kind.${kind}`) });
