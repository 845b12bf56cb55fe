import type { ReactNode } from 'react';

import { useFreeSavesText } from '@/hooks/useFreeSavesText';

import { AppText } from './AppText';

interface FreeSavesLabelProps {
  isCentered?: boolean;
}

export const FreeSavesLabel = ({
  isCentered,
}: FreeSavesLabelProps): ReactNode => {
  const freeSavesText = useFreeSavesText();
  return (
    freeSavesText && (
      <AppText variant="detail" color="muted" isCentered={isCentered}>
        {freeSavesText}
      </AppText>
    )
  );
};
