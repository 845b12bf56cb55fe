import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePalette } from '@/hooks/useTheme';
import { RADII } from '@/theme/tokens';
import type { ThemePreference } from '@/types/services';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const OPTIONS = [
  { value: 'system', icon: 'theme-light-dark' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

interface ThemeSelectorProps {
  theme: ThemePreference;
  onChange: (theme: ThemePreference) => void;
}

export const ThemeSelector = ({
  theme,
  onChange,
}: ThemeSelectorProps): ReactNode => {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.appearance')}
      className="flex-row flex-wrap gap-1 rounded-card bg-surface p-1"
    >
      {OPTIONS.map(({ value, icon }) => {
        const isSelected = value === theme;
        const color = isSelected ? 'primary' : 'text';
        return (
          <Touchable
            key={value}
            borderless
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`settings.theme.${value}`)}
            onPress={() => onChange(value)}
            style={{
              flexGrow: 1,
              maxWidth: '100%',
              borderRadius: RADII.button,
              backgroundColor: isSelected
                ? palette.primaryContainer
                : undefined,
            }}
          >
            <View className="min-h-12 flex-row items-center justify-center gap-1.5 px-2 py-1">
              <AppIcon
                name={isSelected ? 'check' : icon}
                size={18}
                color={color}
              />
              <AppText variant="detailLabel" color={color}>
                {t(`settings.theme.${value}`)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};
