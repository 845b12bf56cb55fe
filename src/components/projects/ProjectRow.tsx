import { memo, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TouchableRipple } from 'react-native-paper';

import { openEditor } from '@/hooks/navigation';
import { useLanguage } from '@/hooks/useLanguage';
import { useLargeText } from '@/hooks/useLargeText';
import { usePalette } from '@/hooks/useTheme';
import { formatDate } from '@/i18n/formatDate';
import type { Project } from '@/types/project';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { Thumbnail } from './Thumbnail';

const THUMBNAIL_SIZE = { width: 48, height: 48 };

interface ProjectRowProps {
  project: Project;
  isFirst: boolean;
  isLast: boolean;
  onRequestDelete: (projectId: string) => void;
}

/** Deleting is offered by a swipe, a long press and an accessibility action. */
export const ProjectRow = memo(function ProjectRow({
  project,
  isFirst,
  isLast,
  onRequestDelete,
}: ProjectRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isLargeText = useLargeText();
  const swipeable = useRef<SwipeableMethods>(null);
  const { id, kind, status } = project;
  const date = formatDate(
    new Date(project.createdAt),
    new Date(),
    useLanguage(),
  );

  // The list recycles this row for other projects.
  useEffect(() => swipeable.current?.reset(), [id]);

  const requestDelete = (): void => {
    swipeable.current?.close();
    onRequestDelete(id);
  };

  const renderDeleteAction = (): ReactNode => (
    <TouchableRipple
      aria-hidden
      focusable={false}
      testID="swipe-delete"
      onPress={requestDelete}
      style={{ justifyContent: 'center', backgroundColor: palette.error }}
    >
      <View className="min-w-24 items-center gap-1 px-3">
        <AppIcon name="trash-can-outline" color="onError" />
        {!isLargeText && (
          <AppText variant="caption" color="onError">
            {t('common.delete')}
          </AppText>
        )}
      </View>
    </TouchableRipple>
  );

  return (
    <View
      className={`mx-4 overflow-hidden bg-surface ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {!isFirst && <View className="mx-3 h-px bg-raised" />}
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
      >
        <TouchableRipple
          testID="project-row"
          role="button"
          aria-label={[t(`kind.${kind}`), t(`status.${status}`), date]
            .filter(Boolean)
            .join(', ')}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={requestDelete}
          onPress={() => openEditor(id)}
          onLongPress={requestDelete}
          style={{ backgroundColor: palette.surface }}
        >
          <View
            className={`gap-3 p-3 ${isLargeText ? 'items-start' : 'flex-row items-center'}`}
          >
            <View className="size-14 items-center justify-center rounded-image bg-raised">
              <Thumbnail
                kind={kind}
                path={project.thumbnailPath}
                maxSize={THUMBNAIL_SIZE}
              />
            </View>
            <View className={`gap-0.5 ${isLargeText ? 'w-full' : 'flex-1'}`}>
              <View className="flex-row flex-wrap items-center justify-between gap-x-1">
                <AppText variant="label">{t(`kind.${kind}`)}</AppText>
                {status === 'saved' ? (
                  <Pill tone="success" label={t('status.saved')} />
                ) : (
                  <Pill
                    tone="neutral"
                    icon="pencil"
                    label={t('status.draft')}
                  />
                )}
              </View>
              <View className="flex-row flex-wrap gap-x-2">
                <AppText variant="detail" color="muted">
                  {date}
                </AppText>
              </View>
            </View>
          </View>
        </TouchableRipple>
      </Swipeable>
    </View>
  );
});
