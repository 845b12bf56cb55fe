import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { setByteLimit } from '@/actions/editProject';
import { listLatestProjects } from '@/helpers/travelers';
import { openPreview, openRetake, openSourcePicker } from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import { useFileSizeText } from '@/hooks/useFileSizeText';
import type { Task } from '@/hooks/useTask';
import { BYTE_LIMITS } from '@/imaging/encode';
import type { Project, ProjectKind } from '@/types/project';
import type { TravelerProfile } from '@/types/traveler';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';

interface AnswerProps {
  title: string;
  answer: string;
  children: ReactNode;
}

const Answer = ({ title, answer, children }: AnswerProps): ReactNode => (
  <View className="gap-3 rounded-card bg-surface p-4">
    <View className="gap-0.5">
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      <AppText variant="detail" color="muted">
        {answer}
      </AppText>
    </View>
    {children}
  </View>
);

interface RefusalSheetProps {
  traveler: TravelerProfile;
  task: Task;
  onClose: () => void;
}

/** The portal's three known refusals, each with the action that resolves it. */
export const RefusalSheet = ({
  traveler,
  task,
  onClose,
}: RefusalSheetProps): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const size = useFileSizeText()(BYTE_LIMITS.small);
  // A file that is not rendered has no known size, so it may be too large.
  const largeProjects = listLatestProjects(traveler).filter(
    ({ outputBytes }) => (outputBytes ?? Infinity) > BYTE_LIMITS.small,
  );

  const renderAction = (label: string, action: () => void): ReactNode => (
    <ActionButton
      key={label}
      variant="tonal"
      label={label}
      onPress={() => {
        onClose();
        action();
      }}
    />
  );

  const renderRetake = (kind: ProjectKind): ReactNode => {
    const project = traveler.latestProjects[kind];
    return project
      ? renderAction(t(`guide.retake.${kind}`), () => openRetake(project))
      : renderAction(t(`guide.create.${kind}`), () =>
          openSourcePicker({ kind, travelerId: traveler.id }),
        );
  };

  const renderReduction = ({ id, kind }: Project): ReactNode =>
    renderAction(t(`guide.reduce.${kind}`), () =>
      task.runExclusive('autosave', async () => {
        await setByteLimit(context, id, 'small');
        openPreview(id);
      }),
    );

  return (
    <BottomSheet title={t('refusal.title')} onClose={onClose}>
      <Answer
        title={t('refusal.unreadable')}
        answer={t('refusal.unreadableAnswer')}
      >
        {renderRetake('passport')}
      </Answer>
      <Answer
        title={t('refusal.tooLarge')}
        answer={t(
          largeProjects.length > 0
            ? 'refusal.tooLargeAnswer'
            : 'refusal.alreadySmallAnswer',
          { size },
        )}
      >
        {largeProjects.map(renderReduction)}
      </Answer>
      <Answer title={t('refusal.noFace')} answer={t('refusal.noFaceAnswer')}>
        {renderRetake('visa')}
      </Answer>
    </BottomSheet>
  );
};
