import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { openSourcePicker } from '@/hooks/navigation';
import { useLargeText } from '@/hooks/useLargeText';
import { usePalette } from '@/hooks/useTheme';
import { RADII } from '@/theme/tokens';
import type { Project, ProjectKind } from '@/types/project';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Thumbnail } from './Thumbnail';

/** Fractions of the window's width. */
const THUMBNAIL_SIDE = 0.31;
const WELL_HEIGHT = 0.38;

interface KindCardProps {
  kind: ProjectKind;
  latestProject: Project | undefined;
}

export const KindCard = ({ kind, latestProject }: KindCardProps): ReactNode => {
  const { t } = useTranslation();
  const palette = usePalette();
  const isLargeText = useLargeText();
  const { width } = useWindowDimensions();
  const title = t(`kind.${kind}`);
  const status = latestProject
    ? t(`status.${latestProject.status}`)
    : t('home.notCreated');
  const thumbnailSide = width * THUMBNAIL_SIDE;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${title}, ${status}`}
      onPress={() => openSourcePicker({ kind })}
      style={[
        { borderRadius: RADII.card, backgroundColor: palette.surface },
        !isLargeText && { flex: 1 },
      ]}
    >
      <View className="p-2">
        <View
          className="items-center justify-center rounded-image bg-raised"
          style={{ height: width * WELL_HEIGHT }}
        >
          <Thumbnail
            kind={kind}
            path={latestProject?.thumbnailPath}
            maxSize={{ width: thumbnailSide, height: thumbnailSide }}
          />
          <View className="absolute bottom-1 right-1">
            <AppIcon name="plus-circle" color="primary" />
          </View>
        </View>
        <View className="px-1 pb-1.5 pt-2.5">
          <AppText variant="label">{title}</AppText>
          <AppText variant="detail" color="muted">
            {status}
          </AppText>
        </View>
      </View>
    </TouchableRipple>
  );
};
