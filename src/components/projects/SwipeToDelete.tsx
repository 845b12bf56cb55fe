import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useLargeText } from '@/hooks/useLargeText';
import { usePalette } from '@/hooks/useTheme';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface SwipeToDeleteProps {
  /** A change closes the row, which the list has recycled for another item. */
  recyclingKey: string;
  onRequestDelete: () => void;
  children: ReactNode;
}

/** Its action is hidden from screen readers, so `children` must offer another way to delete. */
export const SwipeToDelete = ({
  recyclingKey,
  onRequestDelete,
  children,
}: SwipeToDeleteProps): ReactNode => {
  const { t } = useTranslation();
  const palette = usePalette();
  const isLargeText = useLargeText();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => swipeableRef.current?.reset(), [recyclingKey]);

  const requestDelete = (): void => {
    swipeableRef.current?.close();
    onRequestDelete();
  };

  const renderDeleteAction = (): ReactNode => (
    <Touchable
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
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
    >
      {children}
    </Swipeable>
  );
};
