import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import type { ExportTarget } from '@/types/export';
import type { ProjectKind } from '@/types/project';

import { BottomSheet } from '../BottomSheet';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';

interface ShareSheetProps {
  kind: ProjectKind;
  printView: RefObject<View | null>;
  usesFreeExport: boolean;
  onShare: (target: ExportTarget) => void;
  onClose: () => void;
}

export const ShareSheet = ({
  kind,
  usesFreeExport,
  onShare,
  onClose,
}: ShareSheetProps): ReactNode => {
  const { t } = useTranslation();
  const shareTo = (target: ExportTarget): void => {
    onClose();
    onShare(target);
  };

  return (
    <>
      <BottomSheet title={t('preview.share')} onClose={onClose}>
        <Card>
          <ListRow
            isProminent
            icon="image-outline"
            title={t('preview.shareJpg')}
            subtitle={t('preview.shareJpgHint')}
            onPress={() => shareTo('shareJpg')}
          />
          {kind === 'visa' ? (
            <ListRow
              isProminent
              icon="printer-outline"
              title={t('preview.sharePrint')}
              subtitle={t('preview.sharePrintHint')}
              onPress={() => shareTo('shareJpg')}
            />
          ) : (
            <ListRow
              isProminent
              icon="file-pdf-box"
              title={t('preview.sharePdf')}
              subtitle={t('preview.sharePdfHint')}
              onPress={() => shareTo('sharePdf')}
            />
          )}
        </Card>
        {usesFreeExport && (
          <Notice tone="neutral" message={t('freeSaves.shareCost')} />
        )}
      </BottomSheet>
    </>
  );
};
