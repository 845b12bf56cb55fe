import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useLanguage } from '@/hooks/useLanguage';
import { usePalette } from '@/hooks/useTheme';
import { LANGUAGE_DEFINITIONS } from '@/i18n/languages';
import { MIN_TOUCH_TARGET, RADII } from '@/theme/tokens';
import { getTextStyle } from '@/theme/typography';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';

const MAX_NAME_LENGTH = 500;
const MAX_SUGGESTION_COUNT = 6;

interface TravelerNameFieldProps {
  initialName: string | null;
  /** The names of the other projects, newest first. */
  earlierNames: string[];
  onChange: (name: string) => void;
}

export const TravelerNameField = ({
  initialName,
  earlierNames,
  onChange,
}: TravelerNameFieldProps): ReactNode => {
  const { t } = useTranslation();
  const palette = usePalette();
  const [name, setName] = useState(initialName ?? '');
  const [isFocused, setIsFocused] = useState(false);
  // A line height shifts the text of a single-line field on iOS.
  const { lineHeight: _lineHeight, ...textStyle } = getTextStyle(
    'body',
    LANGUAGE_DEFINITIONS[useLanguage()].isLatinScript,
  );
  const suggestions = earlierNames
    .filter((earlierName) => earlierName !== name.trim())
    .slice(0, MAX_SUGGESTION_COUNT);

  const changeName = (nextName: string): void => {
    setName(nextName);
    onChange(nextName);
  };

  return (
    <View className="gap-2 rounded-card bg-surface p-4">
      <AppText variant="detailLabel">{t('preview.travelerName')}</AppText>
      <TextInput
        aria-label={t('preview.travelerName')}
        placeholder={t('preview.travelerNameHint')}
        placeholderTextColor={palette.muted}
        value={name}
        onChangeText={changeName}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        selectionColor={palette.primary}
        style={[
          textStyle,
          {
            minHeight: MIN_TOUCH_TARGET,
            paddingHorizontal: 12,
            paddingVertical: 8,
            borderRadius: RADII.image,
            borderWidth: 1,
            borderColor: isFocused ? palette.primary : palette.raised,
            outlineColor: palette.primary,
            color: palette.text,
            backgroundColor: palette.background,
          },
        ]}
      />

      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map((suggestion) => (
            <TouchableRipple
              key={suggestion}
              borderless
              role="button"
              aria-label={suggestion}
              onPress={() => changeName(suggestion)}
              style={{
                maxWidth: '100%',
                borderRadius: MIN_TOUCH_TARGET / 2,
                backgroundColor: palette.raised,
              }}
            >
              <View className="min-h-12 flex-row items-center gap-1.5 pl-3 pr-4">
                <AppIcon name="account-outline" size={20} />
                <AppText variant="detailLabel" numberOfLines={1}>
                  {suggestion}
                </AppText>
              </View>
            </TouchableRipple>
          ))}
        </View>
      )}
    </View>
  );
};
