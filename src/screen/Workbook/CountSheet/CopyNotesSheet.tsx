import {FlashList} from '@shopify/flash-list';
import compact from 'lodash/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ListRow, Sheet} from '../../../components';
import {saveCountNotes} from '../../../core/countNotes';
import {formatDuration} from '../../../domain/formatDuration';
import type {Routine} from '../../../domain/routine/types';
import {
  planNoteCopy,
  type CopyPlan,
} from '../../../domain/workbook/sheet/copyNotes';
import {getSheetGrid, type SheetRow} from '../../../domain/workbook/sheet/grid';
import {
  formatRowLabel,
  formatSectionName,
} from '../../../domain/workbook/sheet/labels';
import type {
  ItemsByRow,
  PositionedNote,
} from '../../../domain/workbook/sheet/notes';
import {useConfirm} from '../../../hooks/useConfirm';
import {useAppDispatch} from '../../../hooks/useStore';
import {useServices} from '../../../services/ServicesContext';
import {SPACING} from '../../../utils/sizes';
import {showToast} from '../../../utils/toast';

interface CopyNotesSheetProps {
  routine: Routine;
  sourceRow: SheetRow;
  targetRows: SheetRow[];
  notesByRow: ItemsByRow<PositionedNote>;
  isOpen: boolean;
  onClose(): void;
}

export function CopyNotesSheet({
  routine,
  sourceRow,
  targetRows,
  notesByRow,
  isOpen,
  onClose,
}: CopyNotesSheetProps): ReactElement {
  const {t} = useTranslation();
  const {createId} = useServices();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const grid = getSheetGrid(routine);

  async function confirmPlan(
    {replacedCount, skippedCount}: CopyPlan,
    row: string,
  ): Promise<boolean> {
    const isReplacing = replacedCount > 0;
    const warnings = compact([
      isReplacing && t('countSheet.copy.replaced', {count: replacedCount}),
      skippedCount > 0 &&
        t('countSheet.copy.skipped', {count: skippedCount, row}),
    ]);
    return (
      warnings.length === 0 ||
      requestConfirmation({
        title: t(
          `countSheet.copy.${isReplacing ? 'replace' : 'partial'}Title`,
          {row},
        ),
        message: warnings.join(' '),
        confirmLabel: t(
          `countSheet.copy.${isReplacing ? 'replace' : 'confirm'}`,
        ),
        isDestructive: isReplacing,
      })
    );
  }

  async function copyNotes(targetRow: SheetRow): Promise<void> {
    const row = formatRowLabel(targetRow, t);
    const plan = planNoteCopy(
      grid,
      routine.countNotes,
      {sourceRow, targetRow},
      createId,
    );
    if (plan.copiedCount === 0) {
      showToast('error', t('countSheet.copy.nothingFits', {row}));
    } else if (await confirmPlan(plan, row)) {
      dispatch(saveCountNotes(routine.id, plan.changedNotes));
      onClose();
      showToast('success', t('countSheet.copy.done', {row}));
    }
  }

  function formatRowDetails(row: SheetRow): string {
    const count = notesByRow[row.index]?.length ?? 0;
    return compact([
      formatSectionName(grid, row.sectionIndex, t),
      formatDuration(row.startMs),
      count > 0 && t('countSheet.copy.noteCount', {count}),
    ]).join(' · ');
  }

  return (
    <Sheet
      isFullHeight
      title={t('countSheet.copy.title', {row: formatRowLabel(sourceRow, t)})}
      isOpen={isOpen}
      onClose={onClose}>
      <FlashList
        data={targetRows}
        keyExtractor={row => String(row.index)}
        renderItem={({item: row}) => (
          <ListRow
            title={formatRowLabel(row, t)}
            subtitle={formatRowDetails(row)}
            onPress={() => copyNotes(row)}
            style={styles.row}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: SPACING.sm}});
