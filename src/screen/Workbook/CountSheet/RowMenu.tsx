import compact from 'lodash/compact';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, type SheetAction} from '../../../components';
import type {Routine} from '../../../domain/routine/types';
import {getSheetGrid, type SheetRow} from '../../../domain/workbook/sheet/grid';
import {formatRowLabel} from '../../../domain/workbook/sheet/labels';
import type {
  ItemsByRow,
  PositionedNote,
} from '../../../domain/workbook/sheet/notes';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {CopyNotesSheet} from './CopyNotesSheet';

interface RowMenuProps {
  routine: Routine;
  row: SheetRow;
  notesByRow: ItemsByRow<PositionedNote>;
  isOpen: boolean;
  onClose(): void;
  onEditRowNote(): void;
}

export function RowMenu({
  routine,
  row,
  notesByRow,
  isOpen,
  onClose,
  onEditRowNote,
}: RowMenuProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [isCopying, setIsCopying] = useState(false);
  const {startMs, endMs, eight} = row;
  const otherEights = getSheetGrid(routine).rows.filter(
    other => other.eight && other !== row,
  );
  const canCopy =
    eight !== null && row.index in notesByRow && otherEights.length > 0;

  const actions = compact<SheetAction>([
    {
      label: t(
        eight ? 'countSheet.menu.eightNote' : 'countSheet.menu.restNote',
      ),
      icon: 'pencil-outline',
      onPress: onEditRowNote,
    },
    canCopy && {
      label: t('countSheet.menu.copy'),
      icon: 'content-copy',
      onPress: () => setIsCopying(true),
    },
    {
      label: t('countSheet.menu.studio'),
      icon: 'play-circle-outline',
      onPress: () =>
        navigation.navigate('Studio', {
          refType: 'routine',
          refId: routine.id,
          positionMs: startMs,
          loop: {startMs, endMs},
        }),
    },
  ]);

  return (
    <>
      <ActionSheet
        title={formatRowLabel(row, t)}
        actions={actions}
        isOpen={isOpen}
        onClose={onClose}
      />
      <CopyNotesSheet
        routine={routine}
        sourceRow={row}
        targetRows={otherEights}
        notesByRow={notesByRow}
        isOpen={isCopying}
        onClose={() => setIsCopying(false)}
      />
    </>
  );
}
