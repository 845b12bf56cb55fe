import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';

import { AppText } from '../AppText';
import { IconLabel } from '../IconLabel';
import { Touchable } from '../Touchable';

interface FileRowProps {
  image: ReactNode;
  title: string;
  detail: string;
  /** The title of the file's worst problem. */
  warning?: string;
  onPress: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export const FileRow = ({
  image,
  title,
  detail,
  warning,
  onPress,
  children,
}: FileRowProps): ReactNode => {
  const isLargeText = useLargeText();
  return (
    <View className={isLargeText ? '' : 'flex-row items-center pr-1'}>
      <Touchable
        role="button"
        aria-label={[title, detail, warning].filter(Boolean).join(', ')}
        onPress={onPress}
        style={!isLargeText && { flex: 1 }}
      >
        <View
          className={`gap-3 py-2.5 pl-3 ${isLargeText ? 'pr-3' : 'flex-row items-center pr-1'}`}
        >
          <View className="size-12 items-center justify-center rounded-image bg-background">
            {image}
          </View>
          <View className="shrink">
            <AppText variant="label">{title}</AppText>
            <AppText variant="detail" color="muted">
              {detail}
            </AppText>
            {warning && (
              <IconLabel
                icon="alert"
                iconColor="warning"
                color="warning"
                label={warning}
              />
            )}
          </View>
        </View>
      </Touchable>
      <View className="flex-row justify-end">{children}</View>
    </View>
  );
};
