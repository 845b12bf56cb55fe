import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { OVERLAY_COLORS } from '@/theme/tokens';
import type { ProjectKind } from '@/types/project';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { EXAMPLE_ASSETS } from '../home/ExampleImage';

const EXAMPLE_TYPES = ['correct', 'incorrect'] as const;

type ExampleType = (typeof EXAMPLE_TYPES)[number];

/** The drawing's bounds in its 4:3 container. An incorrect example overflows it. */
const DRAWING_BOUNDS: Record<ProjectKind, Record<ExampleType, ViewStyle>> = {
  visa: {
    correct: { left: '25%', top: '0%', width: '50%', height: '100%' },
    incorrect: { left: '-10%', top: '-50%', width: '120%', height: '240%' },
  },
  passport: {
    correct: { left: '14%', top: '16%', width: '72%', height: '68%' },
    incorrect: { left: '16%', top: '16%', width: '104%', height: '98%' },
  },
};

/** `visa` matches the background of the example asset. */
const BACKGROUND_COLORS: Record<ProjectKind, string> = {
  visa: '#ECEBE6',
  passport: '#5B4636',
};

interface ExampleProps {
  kind: ProjectKind;
  exampleType: ExampleType;
}

const Example = ({ kind, exampleType }: ExampleProps): ReactNode => {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const caption = t(`source.examples.${kind}.${exampleType}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t(`source.examples.${exampleType}`, { caption })}
      className={isLargeText ? 'gap-2' : 'flex-1 gap-2'}
    >
      <View
        aria-hidden
        className={`aspect-[4/3] overflow-hidden rounded-image ${isLargeText ? 'w-32' : ''}`}
        style={{ backgroundColor: BACKGROUND_COLORS[kind] }}
      >
        <View className="absolute" style={DRAWING_BOUNDS[kind][exampleType]}>
          <Image source={EXAMPLE_ASSETS[kind]} style={{ flex: 1 }} />
        </View>
        {kind === 'passport' && exampleType === 'incorrect' && (
          <View
            className="absolute left-[58%] top-[48%] size-[22%] rounded-full"
            style={{
              backgroundColor: OVERLAY_COLORS.paper,
              boxShadow: `0 0 16px 14px ${OVERLAY_COLORS.paper}`,
            }}
          />
        )}
      </View>
      <View className="flex-row gap-1.5">
        <AppIcon
          name={exampleType === 'correct' ? 'check-circle' : 'close-circle'}
          color={exampleType === 'correct' ? 'primary' : 'error'}
          size={18}
        />
        <AppText variant="detail">{caption}</AppText>
      </View>
    </View>
  );
};

interface PhotoExamplesProps {
  kind: ProjectKind;
}

export const PhotoExamples = ({ kind }: PhotoExamplesProps): ReactNode => (
  <View className={useLargeText() ? 'gap-4' : 'flex-row gap-3'}>
    {EXAMPLE_TYPES.map((exampleType) => (
      <Example key={exampleType} kind={kind} exampleType={exampleType} />
    ))}
  </View>
);
