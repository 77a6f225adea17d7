import isEqual from 'lodash/isEqual';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components';
import {discardMoveDraft} from '../../core/move';
import type {Move, MoveDraft} from '../../domain/move/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useConfirm} from '../../hooks/useConfirm';
import {useDeleteMove} from '../../hooks/useDeleteMove';
import {useReturnToLibrary} from '../../hooks/useReturnToLibrary';
import {useAppDispatch} from '../../hooks/useStore';

interface DeleteButtonsProps {
  draft: MoveDraft;
  savedMove?: Move;
}

export function DeleteButtons({
  draft,
  savedMove,
}: DeleteButtonsProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const confirmAndDeleteMove = useDeleteMove();
  const returnToLibrary = useReturnToLibrary();

  async function discardDraft(): Promise<void> {
    const question = savedMove
      ? 'common.unsavedChanges'
      : 'moveEditor.discardDraft';
    const isConfirmed = await requestConfirmation({
      title: t(`${question}.title`),
      message: t(`${question}.message`),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      dispatch(discardMoveDraft(draft.id));
    }
  }

  async function deleteMove(move: Move): Promise<void> {
    if (await confirmAndDeleteMove(move)) {
      returnToLibrary();
    }
  }

  if (!savedMove) {
    return (
      <Button
        variant="plainDanger"
        icon="trash-can-outline"
        label={t('moveEditor.discardDraft.action')}
        onPress={discardDraft}
      />
    );
  }
  return (
    <View>
      {!isEqual(draft, savedMove) && (
        <Button
          variant="plain"
          label={t('moveEditor.discardChanges')}
          onPress={discardDraft}
        />
      )}
      <Button
        variant="plainDanger"
        icon="trash-can-outline"
        label={t('moveEditor.deleteMove')}
        onPress={() => deleteMove(savedMove)}
      />
    </View>
  );
}
