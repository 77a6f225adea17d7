import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components';
import type {Routine} from '../../domain/routine/types';
import {findStartedIndex} from '../../domain/workbook/sheet/findStartedIndex';
import {getSheetGrid} from '../../domain/workbook/sheet/grid';
import {formatCountLabel} from '../../domain/workbook/sheet/labels';
import {
  scheduleNotes,
  type ScheduledNote,
} from '../../domain/workbook/sheet/noteSchedule';
import {TEXT_STYLES} from '../../utils/fonts';
import {useClockValue, type Clock} from '../Player';

const MAX_FONT_SCALE = 1.3;

interface CurrentNotesProps {
  routine: Routine;
  clock: Clock;
}

/** The current and next count note. Renders nothing for a routine with none. */
export function CurrentNotes({
  routine,
  clock,
}: CurrentNotesProps): ReactElement | null {
  const {t} = useTranslation();
  const grid = getSheetGrid(routine);
  const {notes, startsMs, endsMs} = useMemo(() => {
    const schedule = scheduleNotes(grid, routine.countNotes);
    return {
      notes: schedule,
      startsMs: schedule.map(note => note.startMs),
      endsMs: schedule.map(note => note.endMs),
    };
  }, [grid, routine.countNotes]);
  const noteIndex = useClockValue(clock, positionMs => {
    'worklet';
    return findStartedIndex(startsMs, positionMs);
  });
  const hasCurrentNote = useClockValue(clock, positionMs => {
    'worklet';
    const index = findStartedIndex(startsMs, positionMs);
    return index >= 0 && positionMs < endsMs[index];
  });

  if (notes.length === 0) {
    return null;
  }
  const currentNote = hasCurrentNote ? notes[noteIndex] : undefined;
  const nextNote: ScheduledNote | undefined = notes[noteIndex + 1];
  return (
    <View
      role="group"
      aria-label={t('countSheet.currentNotes')}
      style={styles.container}>
      {currentNote && (
        <AppText
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {currentNote.text}
        </AppText>
      )}
      {nextNote && (
        <AppText
          variant="label"
          tone="textMuted"
          numberOfLines={currentNote ? 1 : 2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('countSheet.nextNote', {
            text: nextNote.text,
            position: formatCountLabel(routine, nextNote.startMs, t),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    // Reserves every line, so that the layout holds still as notes change.
    minHeight:
      2 * TEXT_STYLES.heading.lineHeight + TEXT_STYLES.label.lineHeight,
    justifyContent: 'center',
  },
});
