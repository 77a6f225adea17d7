import groupBy from 'lodash/groupBy';
import {useLayoutEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Button,
  IconButton,
  Sheet,
  Touchable,
  type SheetProps,
} from '../../../components';
import {formatDuration} from '../../../domain/formatDuration';
import type {Routine} from '../../../domain/routine/types';
import {
  findRow,
  getSheetGrid,
  listSteps,
  type SheetRow,
  type SheetStep,
} from '../../../domain/workbook/sheet/grid';
import {
  formatCountLabel,
  formatRowLabel,
  formatSectionName,
} from '../../../domain/workbook/sheet/labels';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../../utils/sizes';
import type {Clock} from '../../../widgets/Player';

interface CountPickerProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'onDismissed'
> {
  routine: Routine;
  /** The count that it displays when the sheet opens is selected. */
  clock: Clock;
  onPick(atMs: number): void;
}

export function CountPicker({
  routine,
  clock,
  onPick,
  isOpen,
  ...sheetProps
}: CountPickerProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [positionMs, setPositionMs] = useState(0);
  const grid = getSheetGrid(routine);
  const row = findRow(grid, positionMs);
  const steps = listSteps(row);
  const selectedStep = steps.filter(step => step.atMs <= positionMs).pop();
  const selectedMs = selectedStep?.atMs ?? Math.floor(positionMs);

  useLayoutEffect(() => {
    if (isOpen) {
      setPositionMs(clock.getPositionMs());
    }
  }, [clock, isOpen]);

  function selectRow(nextRow: SheetRow): void {
    const sameStep = listSteps(nextRow).find(
      step => step.label === selectedStep?.label,
    );
    setPositionMs(sameStep?.atMs ?? nextRow.startMs);
  }

  function renderStep(step: SheetStep): ReactElement {
    const isSelected = step === selectedStep;
    const syllable = step.label.slice(String(step.count).length);
    return (
      <Touchable
        key={step.index}
        role="radio"
        aria-label={step.label}
        aria-checked={isSelected}
        onPress={() => setPositionMs(step.atMs)}
        style={[styles.step, isSelected && styles.selectedStep]}>
        <AppText
          variant={syllable ? 'body' : 'heading'}
          tone={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.4}>
          {syllable || step.count}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('workbook.toolbar.count')}
      isOpen={isOpen}
      footer={
        <Button
          label={t('workbook.countPicker.insert', {
            label: formatCountLabel(routine, selectedMs, t),
          })}
          onPress={() => onPick(selectedMs)}
        />
      }>
      <View style={styles.stepper}>
        <IconButton
          variant="muted"
          icon="chevron-left"
          label={t('workbook.player.previousEight')}
          disabled={row.index === 0}
          onPress={() => selectRow(grid.rows[row.index - 1])}
        />
        <View aria-live="polite" style={styles.rowTitle}>
          <AppText variant="title" align="center">
            {formatRowLabel(row, t)}
          </AppText>
          <AppText
            variant="caption"
            tone="textMuted"
            align="center"
            numberOfLines={1}>
            {`${formatDuration(selectedMs)} · ${formatSectionName(routine, row.sectionIndex, t)}`}
          </AppText>
        </View>
        <IconButton
          variant="muted"
          icon="chevron-right"
          label={t('workbook.player.nextEight')}
          disabled={row.index === grid.rows.length - 1}
          onPress={() => selectRow(grid.rows[row.index + 1])}
        />
      </View>
      <View
        role="radiogroup"
        aria-label={t('workbook.countPicker.count')}
        style={styles.counts}>
        {Object.entries(groupBy(steps, 'count')).map(([count, countSteps]) => (
          <View key={count} style={styles.count}>
            {countSteps.map(renderStep)}
          </View>
        ))}
        {steps.length === 0 && (
          <AppText tone="textMuted">{t('workbook.countPicker.rest')}</AppText>
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook(palette => ({
  stepper: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  rowTitle: {flex: 1},
  counts: {
    // Holds an eight's four lines, so the arrows stay put on a rest or a short row.
    minHeight: 4 * MIN_TOUCH_SIZE + 3 * SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  count: {
    flexGrow: 1,
    minWidth: '48%',
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surfaceMuted,
  },
  step: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedStep: {backgroundColor: palette.accent},
}));
