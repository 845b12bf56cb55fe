import { Image } from 'expo-image';
import { type ReactNode, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RenderedOutput } from '@/actions/renderProject';
import { useActionContext } from '@/hooks/useActionContext';
import { useFileSizeText } from '@/hooks/useFileSizeText';
import { useLargeText } from '@/hooks/useLargeText';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { fitRect } from '@/imaging/guideFrame';
import { OVERLAY_COLORS } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';
import type { ProjectKind } from '@/types/project';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { ImageViewer } from './ImageViewer';
import { PrintMock } from './PrintMock';
import { RegionMarker } from './RegionMarker';

/** A fraction of the window's height. The rest is for the verdict and the checklist. */
const MAX_HEIGHT_FRACTION = 0.41;
const SCREEN_MARGIN = 16;

interface OutputImageProps {
  kind: ProjectKind;
  output: RenderedOutput;
  /** The position of the worst problem, in fractions of the output's size. */
  region?: Rect;
  printViewRef: RefObject<View | null>;
  /** Called when the image has loaded or has failed to load. */
  onLoadEnd: () => void;
}

/** The rendered file at its aspect ratio, with its measurements. A tap opens it full screen. */
export const OutputImage = ({
  kind,
  output,
  region,
  printViewRef,
  onLoadEnd,
}: OutputImageProps): ReactNode => {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const isLargeText = useLargeText();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const uri = useActionContext().services.fileSystem.getUri(output.path);
  const aspect = output.width / output.height;
  const { width, height } = fitRect(aspect, {
    width: windowSize.width - 2 * SCREEN_MARGIN,
    height: windowSize.height * MAX_HEIGHT_FRACTION,
  });
  const measurements = [
    t('preview.pixelSize', { width: output.width, height: output.height }),
    `${useFileSizeText()(output.byteCount)} · JPG`,
  ];
  const isSideBySide = kind === 'visa' && !isLargeText;

  return (
    <View
      className={
        isSideBySide ? 'flex-row items-end gap-4' : 'items-center gap-2'
      }
    >
      <Touchable
        role="button"
        aria-label={t('preview.enlarge')}
        onPress={() => setIsViewerOpen(true)}
      >
        <View aria-hidden style={{ width, height }}>
          <Image
            testID="output-image"
            accessibilityLabel={t(`kind.${kind}`)}
            source={{ uri }}
            cachePolicy="memory"
            contentFit="contain"
            onLoadEnd={onLoadEnd}
            style={StyleSheet.absoluteFill}
          />
          <View
            className="absolute inset-0 border"
            style={{ borderColor: OVERLAY_COLORS.paperEdge }}
          />
          <View
            className="absolute right-2 top-2 size-9 items-center justify-center rounded-full"
            style={{ backgroundColor: OVERLAY_COLORS.scrim }}
          >
            <ColorSchemeContext value="dark">
              <AppIcon name="arrow-expand" size={18} />
            </ColorSchemeContext>
          </View>
          {region && (
            <RegionMarker region={region} imageSize={{ width, height }} />
          )}
        </View>
      </Touchable>
      <View className={`shrink gap-4 ${isSideBySide ? '' : 'items-center'}`}>
        {kind === 'visa' && <PrintMock uri={uri} ref={printViewRef} />}
        <AppText variant="detail" color="muted" isCentered={!isSideBySide}>
          {measurements.join(kind === 'visa' || isLargeText ? '\n' : ' · ')}
        </AppText>
      </View>
      {isViewerOpen && (
        <ImageViewer
          uri={uri}
          aspect={aspect}
          label={t(`kind.${kind}`)}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
};
