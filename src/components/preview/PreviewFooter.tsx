import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExportCost } from '@/actions/freeExports';
import { getNextStep } from '@/helpers/travelers';
import {
  goHome,
  openNextStep,
  openSourcePicker,
  returnToEditor,
} from '@/hooks/navigation';
import type { Exporter } from '@/hooks/useExport';
import { useTravelers } from '@/hooks/useStores';
import type { Remedy } from '@/types/checks';
import type { Project } from '@/types/project';
import type { NextStep } from '@/types/traveler';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { FreeSavesLabel } from '../FreeSavesLabel';
import { RemedyButton } from './RemedyButton';

const getStepKey = (step: NextStep): Project['kind'] | 'formGuide' => {
  if (step.type === 'formGuide') return step.type;
  return step.type === 'create' ? step.kind : step.project.kind;
};

/** Pops the stack to Home before `openScreen`, so that Back returns to Home. */
const openFromHome = (openScreen: () => void): void => {
  goHome();
  openScreen();
};

interface PreviewFooterProps {
  project: Project;
  cost: ExportCost;
  exporter: Exporter;
  isSaving: boolean;
  /** The remedy button is then the screen's filled button. */
  hasProblem: boolean;
  /** Replaces Back to edit. */
  pinnedRemedy?: Remedy;
}

/** Save JPG, and after an export the traveler's next step. Save JPG stays until a save succeeds. */
export const PreviewFooter = ({
  project,
  cost,
  exporter: { outcome, startExport },
  isSaving,
  hasProblem,
  pinnedRemedy,
}: PreviewFooterProps): ReactNode => {
  const { t } = useTranslation();
  const traveler = useTravelers().find(({ id }) => id === project.travelerId);
  const isExported = outcome !== null && project.status !== 'draft';
  const nextStep = isExported && traveler ? getNextStep(traveler) : null;
  const isComplete = nextStep?.type === 'formGuide';
  const hasSaveButton = !nextStep || project.status !== 'saved';
  const hasEditButton = nextStep
    ? !hasSaveButton && !isComplete
    : !pinnedRemedy;
  const mainVariant = hasProblem ? 'tonal' : 'filled';

  return (
    <>
      {cost === 'alreadyCounted' && !isExported ? (
        <AppText variant="detail" color="muted" isCentered>
          {t('freeSaves.alreadyCounted')}
        </AppText>
      ) : (
        <FreeSavesLabel isCentered />
      )}
      <ButtonRow>
        {pinnedRemedy && (
          <View className="grow basis-28">
            <RemedyButton project={project} remedy={pinnedRemedy} />
          </View>
        )}
        {hasEditButton && (
          <ActionButton
            variant="tonal"
            label={t('preview.backToEdit')}
            onPress={() => returnToEditor(project.id)}
          />
        )}
        {hasSaveButton && (
          <ActionButton
            variant={nextStep ? 'tonal' : mainVariant}
            icon={pinnedRemedy ? undefined : 'tray-arrow-down'}
            label={t('preview.save')}
            isBusy={isSaving}
            onPress={() => startExport(project.id, 'library')}
          />
        )}
        {isComplete && (
          <ActionButton
            variant="tonal"
            label={t('preview.addTraveler')}
            onPress={() =>
              openFromHome(() => openSourcePicker({ kind: 'visa' }))
            }
          />
        )}
        {nextStep && (
          <ActionButton
            variant={mainVariant}
            label={t(`preview.next.${getStepKey(nextStep)}`)}
            onPress={() =>
              openFromHome(() => openNextStep(project.travelerId, nextStep))
            }
          />
        )}
      </ButtonRow>
    </>
  );
};
