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
const IMAGE_WIDTH_FRACTION = 0.35;
const IMAGE_HEIGHT_FRACTION = 0.28;

const PLACEHOLDER_OPACITY = 0.45;

interface KindCardProps {
  kind: ProjectKind;
  /** Without a traveler the card shows an example. */
  traveler?: TravelerProfile;
}

/** Shows the traveler's latest file of `kind`, and starts a new one. */
export const KindCard = ({ kind, traveler }: KindCardProps): ReactNode => {
  const { t } = useTranslation();
  const palette = usePalette();
  const getStatusDescription = useProjectStatus(useToday());
  const isLargeText = useLargeText();
  const { width } = useWindowDimensions();
  const maxSize = {
    width: width * IMAGE_WIDTH_FRACTION,
    height: width * IMAGE_HEIGHT_FRACTION,
  };
  const title = t(`kind.${kind}`);
  const project = traveler?.latestProjects[kind];
  const status = project && getStatusDescription(project);
  const statusTexts = status?.statusTexts ?? [t('home.notCreated')];

  return (
    <Touchable
      borderless
      testID={`card-${kind}`}
      role="button"
      aria-label={[title, ...statusTexts].join(', ')}
      onPress={() => openSourcePicker({ kind, travelerId: traveler?.id })}
      style={{
        flexGrow: 1,
        borderRadius: RADII.card,
        backgroundColor: palette.surface,
      }}
    >
      <View className="p-2">
        <View aria-hidden className="rounded-image bg-background p-2.5">
          <View
            className="items-center justify-center"
            style={{
              height: maxSize.height,
              opacity: traveler && !project ? PLACEHOLDER_OPACITY : 1,
            }}
          >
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
        </View>
        <View className="px-1 pb-1.5 pt-2.5">
          <AppText variant="label">{title}</AppText>
          <View
            className={`flex-row gap-1 ${isLargeText ? 'items-center' : 'items-start'}`}
          >
            <View className="py-0.5">
              <AppIcon
                name={status?.pill.icon ?? 'plus-circle-outline'}
                size={16}
                color={status ? TONES[status.pill.tone].content : 'primary'}
              />
            </View>
            <AppText
              variant="detail"
              color={status?.hasAlert ? 'warning' : 'muted'}
            >
              {statusTexts.join('\n')}
            </AppText>
          </View>
        </View>
      </View>
    </Touchable>
  );
};
