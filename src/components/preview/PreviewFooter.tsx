import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportCost } from '@/actions/freeExports';
import { goBack, openSourcePicker } from '@/hooks/navigation';
import type { ProjectKind } from '@/types/project';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { FreeSavesLabel } from '../FreeSavesLabel';

interface PreviewFooterProps {
  projectId: string;
  cost: ExportCost;
  isSaving: boolean;
  /** True right after a save, so that a slow double tap adds no second copy. */
  isSaved: boolean;
  /** After a save, the kind that this traveler still lacks. */
  nextKind: ProjectKind | null;
  onSave: () => void;
}

export const PreviewFooter = ({
  nextKind,
  cost,
  isSaving,
  isSaved,
  onSave,
}: PreviewFooterProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <>
      {cost === 'alreadyCounted' && !isSaved ? (
        <AppText variant="detail" color="muted" isCentered>
          {t('freeSaves.alreadyCounted')}
        </AppText>
      ) : (
        <FreeSavesLabel isCentered />
      )}
      <ButtonRow>
        <ActionButton
          variant="tonal"
          label={t('preview.backToEdit')}
          onPress={goBack}
        />
        {nextKind ? (
          <ActionButton
            label={t(`preview.next.${nextKind}`)}
            onPress={() => openSourcePicker({ kind: nextKind })}
          />
        ) : (
          <ActionButton
            icon={isSaved ? 'check' : 'tray-arrow-down'}
            label={t(isSaved ? 'status.saved' : 'preview.save')}
            isBusy={isSaving}
            isDisabled={isSaved}
            onPress={onSave}
          />
        )}
      </ButtonRow>
    </>
  );
};
