import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LanguageContext } from '@/hooks/useLanguage';
import type { Language } from '@/types/settings';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface LanguageOptionProps {
  label: string;
  /** The language that `label` is written in, which selects its font and its spoken voice. */
  language: Language;
  isSelected: boolean;
  onPress: () => void;
}

export const LanguageOption = ({
  label,
  language,
  isSelected,
  onPress,
}: LanguageOptionProps): ReactNode => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    aria-label={label}
    accessibilityLanguage={language}
    onPress={onPress}
  >
    <View className="min-h-14 flex-row items-center justify-between gap-3 px-4 py-2">
      <LanguageContext value={language}>
        <AppText
          variant={isSelected ? 'label' : 'body'}
          color={isSelected ? 'primary' : 'text'}
        >
          {label}
        </AppText>
      </LanguageContext>
      {isSelected && <AppIcon name="check" color="primary" />}
    </View>
  </Touchable>
);
