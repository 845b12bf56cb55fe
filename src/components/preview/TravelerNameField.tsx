import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useLargeText } from '@/hooks/useLargeText';
import { useTextStyle } from '@/hooks/useTextStyle';
import { usePalette } from '@/hooks/useTheme';
import { MIN_TOUCH_TARGET } from '@/theme/tokens';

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
  const isLargeText = useLargeText();
  const [name, setName] = useState(initialName ?? '');
  const [isFocused, setIsFocused] = useState(false);
  // A line height shifts the text of a single-line field on iOS.
  const { lineHeight: _lineHeight, ...textStyle } = useTextStyle('body');
  const suggestions = earlierNames
    .filter((earlierName) => earlierName !== name.trim())
    .slice(0, MAX_SUGGESTION_COUNT);

  const changeName = (nextName: string): void => {
    setName(nextName);
    onChange(nextName);
  };

  return (
    <View
      className="rounded-card border bg-surface px-4 pt-3"
      style={{ borderColor: isFocused ? palette.primary : palette.surface }}
    >
      <AppText variant="detailLabel">{t('preview.travelerName')}</AppText>
      <View className="flex-row items-center gap-2">
        <TextInput
          aria-label={t('preview.travelerName')}
          placeholder={isLargeText ? undefined : t('preview.travelerNameHint')}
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
          style={[textStyle, styles.input, { color: palette.text }]}
        />
        <View className="pointer-events-none absolute right-0">
          <AppIcon name="pencil-outline" size={20} color="muted" />
        </View>
      </View>
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2 pb-3">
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

const styles = StyleSheet.create({
  // The card's border shows the focus, and the right padding clears the pencil.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: 0,
    paddingRight: 28,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
