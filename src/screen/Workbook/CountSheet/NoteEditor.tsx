import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {AppText, IconButton} from '../../../components';
import type {CountNote} from '../../../domain/routine/types';
import type {
  SheetGrid,
  SheetPosition,
} from '../../../domain/workbook/sheet/grid';
import {
  formatPositionLabel,
  formatRowLabel,
} from '../../../domain/workbook/sheet/labels';
import {findAdjacentPosition} from '../../../domain/workbook/sheet/navigation';
import {
  MAX_COUNT_NOTE_LENGTH,
  positionNote,
} from '../../../domain/workbook/sheet/notes';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {usePalette} from '../../../hooks/usePalette';
import {FONTS, TEXT_STYLES} from '../../../utils/fonts';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../../utils/sizes';
import {PositionPicker} from './PositionPicker';

const LENGTH_NOTICE_THRESHOLD = MAX_COUNT_NOTE_LENGTH - 50;

interface NoteEditorProps {
  grid: SheetGrid;
  note: CountNote;
  shouldFocus: boolean;
  onChange(note: CountNote): void;
  onNavigate(position: SheetPosition): void;
  onClose(): void;
}

/** Keeps one input mounted as `note` changes, so the keyboard stays open. */
export function NoteEditor({
  grid,
  note,
  shouldFocus,
  onChange,
  onNavigate,
  onClose,
}: NoteEditorProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState<{note: CountNote; text: string}>();
  const isOpening = draft?.note !== note;
  const text = isOpening ? note.text : draft.text;

  const position = positionNote(grid, note);
  const {row, step} = position;
  const previousPosition = findAdjacentPosition(grid, position, -1);
  const nextPosition = findAdjacentPosition(grid, position, 1);
  const rowPlaceholder = t(
    `countSheet.editor.${row.eight ? 'eight' : 'rest'}Placeholder`,
  );

  useEffect(() => setDraft({note, text: note.text}), [note]);
  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
    }
  }, [note, shouldFocus]);

  function navigateTo(target: SheetPosition | null): void {
    if (target) {
      onNavigate(target);
    } else {
      onClose();
    }
  }

  function handleChangeText(typedText: string): void {
    // A hardware keyboard can deliver Return as a line break.
    if (typedText !== text && typedText.replace('\n', '') === text) {
      navigateTo(nextPosition);
      return;
    }
    const singleLineText = typedText.replace(/[\r\n]+/g, ' ');
    setDraft({note, text: singleLineText});
    onChange({...note, text: singleLineText});
  }

  return (
    <View style={styles.editor}>
      <View style={styles.line}>
        <AppText
          variant="label"
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {formatRowLabel(row, t)}
        </AppText>
        <View style={styles.picker}>
          {row.eight && (
            <PositionPicker position={position} onChange={onNavigate} />
          )}
        </View>
        <IconButton icon="check" label={t('common.done')} onPress={onClose} />
      </View>
      <View style={styles.line}>
        <IconButton
          icon="chevron-left"
          variant="secondary"
          label={t('countSheet.editor.previous')}
          disabled={!previousPosition}
          onPress={() => navigateTo(previousPosition)}
        />
        <TextInput
          ref={inputRef}
          autoFocus={shouldFocus}
          multiline
          aria-label={t('countSheet.editor.label', {
            position: formatPositionLabel(position, t),
          })}
          placeholder={
            step
              ? t('countSheet.editor.countPlaceholder', {step: step.label})
              : rowPlaceholder
          }
          value={text}
          selection={
            isOpening ? {start: text.length, end: text.length} : undefined
          }
          maxLength={MAX_COUNT_NOTE_LENGTH}
          maxFontSizeMultiplier={2}
          returnKeyType="next"
          submitBehavior="submit"
          placeholderTextColor={palette.textMuted}
          cursorColor={palette.accent}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          onChangeText={handleChangeText}
          onSubmitEditing={() => navigateTo(nextPosition)}
          style={styles.input}
        />
        <IconButton
          icon="chevron-right"
          variant="primary"
          label={t('countSheet.editor.next')}
          disabled={!nextPosition}
          onPress={() => navigateTo(nextPosition)}
        />
      </View>
      {text.length >= LENGTH_NOTICE_THRESHOLD && (
        <AppText role="status" variant="caption" tone="warning" align="center">
          {t(
            text.length < MAX_COUNT_NOTE_LENGTH
              ? 'countSheet.editor.length'
              : 'countSheet.editor.limitReached',
            {length: text.length, limit: MAX_COUNT_NOTE_LENGTH},
          )}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  editor: {
    gap: 2,
    marginHorizontal: SPACING.xs,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingTop: 2,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.surface,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  title: {marginHorizontal: SPACING.xs},
  picker: {flex: 1},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 2 * MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: palette.text,
    backgroundColor: palette.surfaceMuted,
  },
}));
