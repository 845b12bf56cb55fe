import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLargeText } from '@/hooks/useLargeText';
import { ColorSchemeContext, useActiveScheme } from '@/hooks/useTheme';
import { PALETTES, RADII } from '@/theme/tokens';

import { ActionButton } from './ActionButton';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { type Tone, TONES } from './tones';

interface ToastProps {
  tone: Tone;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Dark in both themes. It is in the layout flow, so it covers no control. It has no timeout. */
export const Toast = ({
  tone,
  message,
  actionLabel,
  onAction,
}: ToastProps): ReactNode => {
  const isLargeText = useLargeText();
  const backgroundColor =
    PALETTES.dark[useActiveScheme() === 'dark' ? 'raised' : 'surface'];
  useAnnouncement(message);
  const text = (
    <View className={isLargeText ? 'pb-2 pr-3' : 'shrink grow py-2.5'}>
      <AppText variant="detail">{message}</AppText>
    </View>
  );

  return (
    <Snackbar
      visible
      elevation={0}
      duration={Number.POSITIVE_INFINITY}
      onDismiss={onAction}
      wrapperStyle={{
        position: 'relative',
        paddingTop: 8,
        paddingBottom: 4,
        paddingHorizontal: 16,
      }}
      style={{ margin: 0, borderRadius: RADII.button, backgroundColor }}
      contentStyle={{ marginVertical: 2, marginLeft: 16, marginRight: 4 }}
    >
      <ColorSchemeContext value="dark">
        {/* At large text sizes the action comes first, since a long message scrolls. */}
        <View className="flex-row items-center justify-between gap-3">
          <AppIcon
            name={TONES[tone].icon}
            size={20}
            color={TONES[tone].content}
          />
          {!isLargeText && text}
          <View className={isLargeText ? 'shrink' : 'max-w-[45%]'}>
            <ActionButton
              variant="text"
              label={actionLabel}
              onPress={onAction}
            />
          </View>
        </View>
        {isLargeText && text}
      </ColorSchemeContext>
    </Snackbar>
  );
};
