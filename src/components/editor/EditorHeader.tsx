import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { goBack } from '@/hooks/navigation';
import { useLargeText } from '@/hooks/useLargeText';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { IconControl } from '../IconControl';
import { ScreenHeader } from '../ScreenHeader';

/** The title's rendered size at large text. As in a system navigation bar, it stops growing. */
const LARGE_TITLE = { fontSize: 22, lineHeight: 28 };

interface EditorHeaderProps {
  title: string;
  canReset: boolean;
  onReset: () => void;
}

/** Stays one row at every text size, since it is pinned above the viewport. */
export const EditorHeader = ({
  title,
  canReset,
  onReset,
}: EditorHeaderProps): ReactNode => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const resetProps = {
    icon: 'restore',
    label: t('common.reset'),
    isDisabled: !canReset,
    onPress: onReset,
  } as const;

  return useLargeText() ? (
    <View className="flex-row items-center p-1">
      <IconControl
        icon="arrow-left"
        label={t('common.back')}
        onPress={goBack}
      />
      <View className="flex-1">
        <AppText
          variant="title"
          role="heading"
          style={{
            fontSize: LARGE_TITLE.fontSize / fontScale,
            lineHeight: LARGE_TITLE.lineHeight / fontScale,
          }}
        >
          {title}
        </AppText>
      </View>
      <IconControl color="primary" {...resetProps} />
    </View>
  ) : (
    <ScreenHeader title={title}>
      <ActionButton variant="text" {...resetProps} />
    </ScreenHeader>
  );
};
