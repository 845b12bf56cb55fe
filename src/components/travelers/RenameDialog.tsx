import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { renameTraveler } from '@/actions/travelers';
import { useActionContext } from '@/hooks/useActionContext';
import { useTask } from '@/hooks/useTask';
import { useTextStyle } from '@/hooks/useTextStyle';
import { usePalette } from '@/hooks/useTheme';
import type { TravelerProfile } from '@/types/traveler';

import { ActionButton } from '../ActionButton';
import { AppDialog } from '../AppDialog';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { FailureNotice } from '../FailureNotice';

const MAX_NAME_LENGTH = 500;

interface RenameDialogProps {
  traveler: TravelerProfile;
  onClose: () => void;
}

/** Stays open when saving fails, and requires a confirmation to discard a changed name. */
export const RenameDialog = ({
  traveler,
  onClose,
}: RenameDialogProps): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const palette = usePalette();
  const task = useTask();
  // A line height shifts the text of a single-line field on iOS.
  const { lineHeight: _lineHeight, ...textStyle } = useTextStyle('body');
  const [initialName] = useState(traveler.fullName ?? '');
  const [name, setName] = useState(initialName);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const isChanged = name.trim() !== initialName;

  const saveName = (): void =>
    task.runExclusive('rename', async () => {
      if (isChanged) await renameTraveler(context, traveler.id, name);
      onClose();
    });

  const requestClose = (): void =>
    isChanged ? setIsDiscarding(true) : onClose();

  if (isDiscarding) {
    const keepEditing = (): void => setIsDiscarding(false);
    return (
      <AppDialog
        role="alertdialog"
        title={t('travelers.discardTitle')}
        onDismiss={keepEditing}
      >
        <ButtonRow>
          <ActionButton
            variant="tonal"
            label={t('travelers.keepEditing')}
            onPress={keepEditing}
          />
          <ActionButton
            variant="destructive"
            label={t('travelers.discard')}
            onPress={onClose}
          />
        </ButtonRow>
      </AppDialog>
    );
  }

  return (
    <AppDialog
      role="dialog"
      title={t('travelers.renameTitle')}
      onDismiss={requestClose}
    >
      <View className="gap-1.5">
        <AppText variant="detailLabel">{t('travelers.name')}</AppText>
        <TextInput
          autoFocus
          selectTextOnFocus
          aria-label={t('travelers.name')}
          value={name}
          onChangeText={setName}
          onSubmitEditing={saveName}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          cursorColor={palette.primary}
          className="min-h-12 rounded-image border-2 border-primary px-3"
          style={[textStyle, { color: palette.text }]}
        />
        <AppText variant="detail" color="muted">
          {t('travelers.nameHint')}
        </AppText>
      </View>
      <FailureNotice task={task} />
      <ButtonRow>
        <ActionButton
          variant="tonal"
          label={t('common.cancel')}
          onPress={requestClose}
        />
        <ActionButton
          label={t('travelers.saveName')}
          isBusy={task.busyOperation === 'rename'}
          onPress={saveName}
        />
      </ButtonRow>
    </AppDialog>
  );
};
