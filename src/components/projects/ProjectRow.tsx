import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { useLargeText } from '@/hooks/useLargeText';
import { useProjectStatus } from '@/hooks/useProjectStatus';
import { usePalette } from '@/hooks/useTheme';
import { formatDate } from '@/i18n/formatDate';
import { formatFileTitle } from '@/i18n/formatFileTitle';
import type { Project } from '@/types/project';

import { AppText } from '../AppText';
import { IconControl } from '../IconControl';
import { Pill } from '../Pill';
import { Touchable } from '../Touchable';
import type { ProjectSheetView } from './ProjectSheet';
import { SwipeToDelete } from './SwipeToDelete';
import { Thumbnail } from './Thumbnail';

const THUMBNAIL_SIZE = { width: 40, height: 40 };

interface ProjectRowProps {
  project: Project;
  travelerName: string;
  today: Date;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (project: Project) => void;
  onOpenSheet: (projectId: string, view: ProjectSheetView) => void;
}

export const ProjectRow = memo(function ProjectRow({
  project,
  travelerName,
  today,
  isFirst,
  isLast,
  onOpen,
  onOpenSheet,
}: ProjectRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const isLargeText = useLargeText();
  const { id, kind } = project;
  const { pill, hasAlert, statusTexts } = useProjectStatus(today)(project);
  const kindText = t(`kind.${kind}`);
  const createdAt = new Date(project.createdAt);
  const dayCount = differenceInCalendarDays(today, createdAt);
  const dateText =
    [t('home.today'), t('home.yesterday')][dayCount] ??
    formatDate(createdAt, language);
  const labelParts = [travelerName, kindText, dateText, ...statusTexts];
  const fileTitle = formatFileTitle(t, travelerName, kind);

  return (
    <View
      className={`mx-4 overflow-hidden bg-surface ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {!isFirst && <View className="mx-3 h-px bg-raised" />}
      <SwipeToDelete
        recyclingKey={id}
        onRequestDelete={() => onOpenSheet(id, 'delete')}
      >
        <Touchable
          testID="project-row"
          role="button"
          aria-label={(hasAlert
            ? [...labelParts, pill.label]
            : labelParts
          ).join(', ')}
          accessibilityActions={[
            { name: 'move', label: t('travelers.move') },
            { name: 'delete', label: t('common.delete') },
          ]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onOpenSheet(id, actionName === 'move' ? 'move' : 'delete')
          }
          actionKey={id}
          onPress={() => onOpen(project)}
          onLongPress={() => onOpenSheet(id, 'menu')}
          style={{ backgroundColor: palette.surface }}
        >
          <View
            className={`gap-2.5 p-3 ${isLargeText ? 'items-start' : 'flex-row items-center pr-10'}`}
          >
            <View className="rounded-image bg-background p-1">
              <View
                className="items-center justify-center"
                style={THUMBNAIL_SIZE}
              >
                <Thumbnail
                  kind={kind}
                  path={project.thumbnailPath}
                  maxSize={THUMBNAIL_SIZE}
                />
              </View>
            </View>
            <View
              className={`flex-row flex-wrap items-center gap-1 ${isLargeText ? 'w-full' : 'flex-1'}`}
            >
              <View className={isLargeText ? 'w-full' : 'grow basis-32'}>
                <AppText variant="label">{travelerName}</AppText>
                <View className="flex-row flex-wrap">
                  <AppText
                    variant="detail"
                    color="muted"
                  >{`${kindText} · `}</AppText>
                  <AppText variant="detail" color="muted">
                    {dateText}
                  </AppText>
                </View>
                {hasAlert && (
                  <AppText variant="detail" color="warning">
                    {statusTexts.join(' · ')}
                  </AppText>
                )}
              </View>
              <Pill {...pill} />
            </View>
          </View>
        </Touchable>
        <View
          testID="project-options"
          className={`absolute right-0 ${isLargeText ? 'top-3' : 'inset-y-0 justify-center'}`}
        >
          <IconControl
            icon="dots-vertical"
            color="muted"
            label={t('home.options', { name: fileTitle })}
            onPress={() => onOpenSheet(id, 'menu')}
          />
        </View>
      </SwipeToDelete>
    </View>
  );
});
