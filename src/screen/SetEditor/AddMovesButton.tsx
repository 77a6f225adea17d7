import countBy from 'lodash/countBy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {AppText, Button, Icon} from '../../components';
import type {Move} from '../../domain/move/types';
import type {SetItem} from '../../domain/set/types';
import {MovePicker} from '../../widgets/MovePicker';

interface AddMovesButtonProps {
  items: SetItem[];
  onAdd(moveId: string): void;
}

/** The picker stays open, and each tap appends that move to the set. */
export function AddMovesButton({
  items,
  onAdd,
}: AddMovesButtonProps): ReactElement {
  const {t} = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const repeatCounts = countBy(items, item => item.moveId);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function renderRepeatCount(move: Move): ReactElement {
    const repeatCount = repeatCounts[move.id] ?? 0;
    return (
      <>
        {repeatCount > 0 && (
          <AppText variant="caption" tone="accent">
            {t('sets.moves.addedCount', {repeatCount})}
          </AppText>
        )}
        <Icon name="plus-circle-outline" tone="accent" />
      </>
    );
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="plus"
        label={t('sets.moves.add')}
        onPress={openPicker}
      />
      <MovePicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={move => onAdd(move.id)}
        renderTrailing={renderRepeatCount}
        footer={
          <Button
            label={t('common.done')}
            onPress={() => setIsPickerOpen(false)}
          />
        }
      />
    </>
  );
}
