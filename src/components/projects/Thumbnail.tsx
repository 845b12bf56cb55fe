import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActionContext } from '@/hooks/useActionContext';
import { fitRect, FRAME_ASPECTS } from '@/imaging/guideFrame';
import { OVERLAY_COLORS } from '@/theme/tokens';
import type { Size } from '@/types/geometry';
import type { ProjectKind } from '@/types/project';

import { KindIllustration } from './KindIllustration';

/** Fractions of the thumbnail's long side. */
const CORNER_RADIUS_FRACTION = 0.06;
const STROKE_WIDTH_FRACTION = 0.02;

interface ThumbnailProps {
  kind: ProjectKind;
  /** When it is absent or fails to load, `KindIllustration` is shown. */
  path: string | null | undefined;
  maxSize: Size;
}

export const Thumbnail = ({
  kind,
  path,
  maxSize,
}: ThumbnailProps): ReactNode => {
  const { fileSystem } = useActionContext().services;
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const { width, height } = fitRect(FRAME_ASPECTS[kind], maxSize);
  const longSide = Math.max(width, height);

  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{
        width,
        height,
        borderRadius: longSide * CORNER_RADIUS_FRACTION,
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: OVERLAY_COLORS.paperEdge,
      }}
    >
      {path && path !== failedPath ? (
        <Image
          testID="thumbnail"
          source={{ uri: fileSystem.getUri(path) }}
          recyclingKey={path}
          cachePolicy="memory"
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <KindIllustration
          kind={kind}
          strokeWidth={Math.max(1, longSide * STROKE_WIDTH_FRACTION)}
        />
      )}
    </View>
  );
};
