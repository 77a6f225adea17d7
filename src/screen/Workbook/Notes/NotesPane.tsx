import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../../components';
import {ensureCountNote} from '../../../core/countNotes';
import type {Routine} from '../../../domain/routine/types';
import {createOutline} from '../../../domain/workbook/notes/createOutline';
import type {ChipReference} from '../../../domain/workbook/notes/markup';
import type {
  EditorStatus,
  PageMessage,
} from '../../../domain/workbook/notes/messages';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {useAppStore} from '../../../hooks/useStore';
import {MAX_CONTENT_WIDTH, RADIUS, SPACING} from '../../../utils/sizes';
import type {Clock} from '../../../widgets/Player';
import {EditorPage} from './EditorPage';
import {InsertSheets, type InsertSheetName} from './InsertSheets';
import {Toolbar} from './Toolbar';
import type {NotesEditor} from './useNotesEditor';

interface NotesPaneProps {
  routine: Routine;
  clock: Clock;
  editor: NotesEditor;
  /** A hidden pane keeps its page, and so its caret and undo history. */
  isHidden: boolean;
  isKeyboardOpen: boolean;
  onChipPress(chip: ChipReference): void;
}

export function NotesPane({
  routine,
  clock,
  editor,
  isHidden,
  isKeyboardOpen,
  onChipPress,
}: NotesPaneProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const store = useAppStore();
  const [status, setStatus] = useState<EditorStatus | null>(null);
  const [openSheet, setOpenSheet] = useState<InsertSheetName | null>(null);

  function handleMessage(message: PageMessage): void {
    if (message.type === 'status') {
      setStatus(message.status);
    } else if (message.type === 'chipPress') {
      onChipPress(message.chip);
    } else {
      editor.handleMessage(message);
    }
  }

  function insertOutline(): void {
    editor.replaceContent(
      createOutline({
        routine,
        moves: store.getState().moves,
        t,
        getCountNoteId: atMs =>
          store.dispatch(ensureCountNote(routine.id, atMs)),
      }),
    );
  }

  function startInsertion(sheetName: InsertSheetName): void {
    editor.blur();
    setOpenSheet(sheetName);
  }

  return (
    <View
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        isKeyboardOpen ? styles.paneAboveKeyboard : styles.pane,
        isHidden && styles.hidden,
      ]}>
      <View style={[styles.card, isKeyboardOpen && styles.cardAboveKeyboard]}>
        <EditorPage
          ref={editor.pageRef}
          routine={routine}
          label={t('workbook.segments.notes')}
          isEditable
          isHidden={isHidden}
          getHtml={editor.getHtml}
          onMessage={handleMessage}
        />
        {status?.isEmpty && !isHidden && !isKeyboardOpen && (
          <ListRow
            icon="format-list-text"
            title={t('workbook.notes.outlineAction')}
            subtitle={t('workbook.notes.outlineHint')}
            onPress={insertOutline}
            style={styles.outlineOffer}
          />
        )}
        {status && !isHidden && (
          <Toolbar
            status={status}
            onInsert={startInsertion}
            onCommand={name => editor.sendEdit({type: 'runCommand', name})}
          />
        )}
      </View>
      <InsertSheets
        routine={routine}
        clock={clock}
        editor={editor}
        openSheet={openSheet}
        onOpenSheetChange={setOpenSheet}
      />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  pane: {paddingHorizontal: SPACING.sm},
  paneAboveKeyboard: {paddingTop: SPACING.sm},
  hidden: {opacity: 0, pointerEvents: 'none'},
  card: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * SPACING.sm,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
  cardAboveKeyboard: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
  outlineOffer: {
    margin: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.divider,
  },
}));
