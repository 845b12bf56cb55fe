import { Image } from 'expo-image';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { OVERLAY_COLORS } from '@/theme/tokens';

import { AppText } from '../AppText';

const PRINT_SIZE = { width: 64, height: 96 };

interface PrintMockProps {
  uri: string;
  /** The view that `sharePrintPreview` captures. */
  ref: RefObject<View | null>;
}

export const PrintMock = ({ uri, ref }: PrintMockProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <View
      className={`gap-1.5 ${useLargeText() ? 'items-center' : 'items-start'}`}
    >
      <View aria-hidden style={{ boxShadow: OVERLAY_COLORS.paperShadow }}>
        <View
          ref={ref}
          collapsable={false}
          className="p-1.5"
          style={{ backgroundColor: OVERLAY_COLORS.paper }}
        >
          <Image source={{ uri }} cachePolicy="memory" style={PRINT_SIZE} />
        </View>
      </View>
      <AppText variant="detail" color="muted">
        {t('preview.printSize')}
      </AppText>
    </View>
  );
};
