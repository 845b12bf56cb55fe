import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportTarget } from '@/types/export';
import type { ProjectKind } from '@/types/project';

import { BottomSheet } from '../BottomSheet';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';

export type ShareOption = Exclude<ExportTarget, 'library'> | 'sharePrint';

const SHARE_OPTIONS = {
  visa: ['shareJpg', 'sharePrint'],
  passport: ['shareJpg', 'sharePdf'],
} as const;

const SHARE_ICONS = {
  shareJpg: 'image-outline',
  sharePdf: 'file-pdf-box',
  sharePrint: 'printer-outline',
} as const;

interface ShareSheetProps {
  kind: ProjectKind;
  usesFreeExport: boolean;
  onShare: (option: ShareOption) => void;
  onClose: () => void;
}

export const ShareSheet = ({
  kind,
  usesFreeExport,
  onShare,
  onClose,
}: ShareSheetProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('preview.share')} onClose={onClose}>
      <Card>
        {SHARE_OPTIONS[kind].map((option) => (
          <ListRow
            key={option}
            isProminent
            icon={SHARE_ICONS[option]}
            title={t(`preview.${option}`)}
            subtitle={t(`preview.${option}Hint`)}
            onPress={() => {
              onClose();
              onShare(option);
            }}
          />
        ))}
      </Card>
      {usesFreeExport && (
        <Notice tone="neutral" message={t('freeSaves.shareCost')} />
      )}
    </BottomSheet>
  );
};
