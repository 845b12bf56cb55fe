import { Image } from 'expo-image';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { RenderedOutput } from '@/actions/renderProject';
import { useActionContext } from '@/hooks/useActionContext';
import { BYTES_PER_KB } from '@/imaging/encode';
import { fitRect } from '@/imaging/guideFrame';
import { OVERLAY_COLORS, RADII } from '@/theme/tokens';
import type { ProjectKind } from '@/types/project';

import { AppText } from '../AppText';
import { Pill } from '../Pill';

/** The picture's height, as a fraction of the window's. */
const MAX_PICTURE_HEIGHT = 0.33;
const PRINT_SCALE = 0.42;
const SCREEN_MARGIN = 16;

interface OutputPictureProps {
  kind: ProjectKind;
  output: RenderedOutput;
  /** Receives the print mock, for its capture. */
  printView: RefObject<View | null>;
  /** Called once the file is on screen, or has failed to show. */
  onShown?: () => void;
}

/** The rendered file itself, at its true aspect, with its measurements. */
export const OutputPicture = ({
  kind,
  output,
  printView,
  onShown,
}: OutputPictureProps): ReactNode => {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const source = {
    uri: useActionContext().services.fileSystem.getUri(output.path),
  };
  const { width, height } = fitRect(output.width / output.height, {
    width: windowSize.width - 2 * SCREEN_MARGIN,
    height: windowSize.height * MAX_PICTURE_HEIGHT,
  });

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-end justify-center gap-5">
        <View
          style={{
            borderRadius: RADII.image,
            boxShadow: OVERLAY_COLORS.paperShadow,
          }}
        >
          <Image
            testID="output-image"
            accessible
            accessibilityLabel={t(`kind.${kind}`)}
            source={source}
            cachePolicy="memory"
            contentFit="contain"
            onLoadEnd={onShown}
            style={{ width, height, borderRadius: RADII.image }}
          />
        </View>
        {kind === 'visa' && (
          <View className="items-center gap-1.5">
            <View aria-hidden style={{ boxShadow: OVERLAY_COLORS.paperShadow }}>
              <View
                ref={printView}
                collapsable={false}
                className="p-1.5"
                style={{ backgroundColor: OVERLAY_COLORS.paper }}
              >
                <Image
                  source={source}
                  cachePolicy="memory"
                  style={{
                    width: width * PRINT_SCALE,
                    height: height * PRINT_SCALE,
                  }}
                />
              </View>
            </View>
            <AppText variant="detail" color="muted">
              {t('preview.printSize')}
            </AppText>
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap justify-center gap-1.5">
        {[
          t('preview.pixelSize', {
            width: output.width,
            height: output.height,
          }),
          t('preview.fileSize', {
            kilobytes: Math.ceil(output.byteCount / BYTES_PER_KB),
          }),
          'JPG',
        ].map((label) => (
          <Pill key={label} tone="neutral" icon={null} label={label} />
        ))}
      </View>
    </View>
  );
};
