import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { openSourcePicker } from '@/hooks/navigation';
import { useLargeText } from '@/hooks/useLargeText';
import { useProjectStatus } from '@/hooks/useProjectStatus';
import { usePalette } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { RADII } from '@/theme/tokens';
import type { ProjectKind } from '@/types/project';
import type { TravelerProfile } from '@/types/traveler';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Thumbnail } from '../projects/Thumbnail';
import { TONES } from '../tones';
import { Touchable } from '../Touchable';
import { ExampleImage } from './ExampleImage';

/** Fractions of the window's width. */
const IMAGE_MAX_WIDTH = 0.35;
const IMAGE_MAX_HEIGHT = 0.28;

interface KindCardProps {
  kind: ProjectKind;
  /** Without a traveler the card shows an example. */
  traveler?: TravelerProfile;
}

/** Shows the traveler's latest file of `kind`, and starts a new one. */
export const KindCard = ({ kind, traveler }: KindCardProps): ReactNode => {
  const { t } = useTranslation();
  const palette = usePalette();
  const isLargeText = useLargeText();
  const describeStatus = useProjectStatus(useToday());
  const { width } = useWindowDimensions();
  const maxSize = {
    width: width * IMAGE_MAX_WIDTH,
    height: width * IMAGE_MAX_HEIGHT,
  };
  const title = t(`kind.${kind}`);
  const project = traveler?.latestProjects[kind];
  const { pill, statusText, alertText } = project
    ? describeStatus(project)
    : { pill: null, statusText: t('home.notCreated'), alertText: null };

  return (
    <Touchable
      borderless
      testID={`card-${kind}`}
      role="button"
      aria-label={[title, statusText, alertText].filter(Boolean).join(', ')}
      onPress={() => openSourcePicker({ kind, travelerId: traveler?.id })}
      style={[
        { borderRadius: RADII.card, backgroundColor: palette.surface },
        !isLargeText && { flex: 1 },
      ]}
    >
      <View className="p-2">
        <View className="items-center rounded-image bg-background p-2.5">
          <View className="justify-center" style={{ height: maxSize.height }}>
            {traveler ? (
              <Thumbnail
                kind={kind}
                path={project?.thumbnailPath}
                maxSize={maxSize}
              />
            ) : (
              <ExampleImage kind={kind} maxSize={maxSize} />
            )}
          </View>
          {!traveler && (
            <View
              className={`rounded-full bg-surface px-2 py-0.5 ${isLargeText ? 'mt-2' : 'absolute bottom-1 left-1'}`}
            >
              <AppText variant="caption" color="muted">
                {t('home.example')}
              </AppText>
            </View>
          )}
          <View className="absolute bottom-1 right-1 rounded-full bg-surface p-1">
            <AppIcon name="plus" size={16} color="primary" />
          </View>
        </View>
        <View className="px-1.5 pb-1.5 pt-2.5">
          <AppText variant="label">{title}</AppText>
          <View className="flex-row items-center gap-1.5">
            {pill?.icon && (
              <AppIcon
                name={pill.icon}
                size={16}
                color={TONES[pill.tone].content}
              />
            )}
            <AppText variant="detail" color={alertText ? 'warning' : 'muted'}>
              {pill?.label ?? statusText}
            </AppText>
          </View>
        </View>
      </View>
    </Touchable>
  );
};
