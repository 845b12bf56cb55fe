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

interface AnswerCardProps {
  title: string;
  answer: string;
  children: ReactNode;
}

const AnswerCard = ({
  title,
  answer,
  children,
}: AnswerCardProps): ReactNode => (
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
  const byteLimitText = useFileSizeText()(BYTE_LIMITS.small);
  // `outputBytes` is null before the JPG is rendered. Such a project counts as over the limit.
  const largeProjects = listLatestProjects(traveler).filter(
    ({ outputBytes }) => (outputBytes ?? Infinity) > BYTE_LIMITS.small,
  );

  const renderActionButton = (
    label: string,
    onPress: () => void,
  ): ReactNode => (
    <ActionButton
      key={label}
      variant="tonal"
      label={label}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  );

  const renderRetakeButton = (kind: ProjectKind): ReactNode => {
    const project = traveler.latestProjects[kind];
    return project
      ? renderActionButton(t(`guide.retake.${kind}`), () => openRetake(project))
      : renderActionButton(t(`guide.create.${kind}`), () =>
          openSourcePicker({ kind, travelerId: traveler.id }),
        );
  };

  const renderReduceButton = ({ id, kind }: Project): ReactNode =>
    renderActionButton(t(`guide.reduce.${kind}`), () =>
      task.runExclusive('autosave', async () => {
        await setByteLimit(context, id, 'small');
        openPreview(id);
      }),
    );

  return (
    <BottomSheet title={t('refusal.title')} onClose={onClose}>
      <AnswerCard
        title={t('refusal.unreadable')}
        answer={t('refusal.unreadableAnswer')}
      >
        {renderRetakeButton('passport')}
      </AnswerCard>
      <AnswerCard
        title={t('refusal.tooLarge')}
        answer={t(
          largeProjects.length > 0
            ? 'refusal.tooLargeAnswer'
            : 'refusal.alreadySmallAnswer',
          { size: byteLimitText },
        )}
      >
        {largeProjects.map(renderReduceButton)}
      </AnswerCard>
      <AnswerCard
        title={t('refusal.noFace')}
        answer={t('refusal.noFaceAnswer')}
      >
        {renderRetakeButton('visa')}
      </AnswerCard>
    </BottomSheet>
  );
};
