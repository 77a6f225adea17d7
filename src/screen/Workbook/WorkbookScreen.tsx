import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  EmptyState,
  IconButton,
  ScreenFrame,
  SegmentedControl,
} from '../../components';
import type {Routine} from '../../domain/routine/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../utils/routes';
import {MAX_CONTENT_WIDTH, SPACING} from '../../utils/sizes';
import {CountSheet} from './CountSheet';
import {DockedPlayer} from './Dock/DockedPlayer';
import {HeaderPlayer} from './Dock/HeaderPlayer';
import {useDock} from './Dock/useDock';
import {NotesPane} from './Notes/NotesPane';
import {useNotesEditor} from './Notes/useNotesEditor';
import {useIsKeyboardOpen} from './useIsKeyboardOpen';
import {VersionsSheet} from './Versions/VersionsSheet';

const SEGMENTS = ['notes', 'countSheet'] as const;
type Segment = (typeof SEGMENTS)[number];

interface WorkbookProps {
  routine: Routine;
  initialPositionMs?: number;
}

function Workbook({routine, initialPositionMs}: WorkbookProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [segment, setSegment] = useState<Segment>('notes');
  const [areVersionsOpen, setAreVersionsOpen] = useState(false);
  const editor = useNotesEditor(routine.id);
  const dock = useDock(
    routine,
    isKeyboardOpen,
    dismissKeyboard,
    initialPositionMs,
  );
  const {playback} = dock;

  function dismissKeyboard(): void {
    // `Keyboard.dismiss` reaches only React Native's own text fields.
    Keyboard.dismiss();
    editor.blur();
  }

  function selectSegment(value: Segment): void {
    dismissKeyboard();
    dock.closeMove();
    setSegment(value);
  }

  const actions = isKeyboardOpen ? (
    <>
      <HeaderPlayer sections={routine.sections} playback={playback} />
      <IconButton
        icon="keyboard-close"
        label={t('workbook.hideKeyboard')}
        onPress={dismissKeyboard}
      />
    </>
  ) : (
    <>
      <IconButton
        icon="history"
        label={t('workbook.versions.title')}
        onPress={() => setAreVersionsOpen(true)}
      />
      <IconButton
        icon="printer-outline"
        label={t('workbook.classPdf')}
        onPress={() => navigation.navigate('Handout', {routineId: routine.id})}
      />
    </>
  );

  return (
    // Edge-to-edge Android does not resize for the keyboard, so both phones pad.
    // The offset cancels the frame's bottom inset, which the keyboard covers.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}>
      <ScreenFrame
        layout="fill"
        title={t('workbook.title')}
        subtitle={routine.name}
        onBack={navigation.goBack}
        actions={actions}>
        {!isKeyboardOpen && (
          <View style={[styles.column, styles.segments]}>
            <SegmentedControl
              label={t('workbook.title')}
              options={SEGMENTS.map(value => ({
                value,
                label: t(`workbook.segments.${value}`),
              }))}
              value={segment}
              onChange={selectSegment}
            />
          </View>
        )}
        <View style={styles.fill}>
          <NotesPane
            routine={routine}
            clock={playback.clock}
            editor={editor}
            isHidden={segment !== 'notes'}
            isKeyboardOpen={isKeyboardOpen}
            onChipPress={dock.playChip}
          />
          {segment === 'countSheet' && (
            <CountSheet routine={routine} playback={playback} />
          )}
        </View>
        <View style={styles.column}>
          <DockedPlayer
            routine={routine}
            dock={dock}
            isHidden={isKeyboardOpen}
          />
        </View>
        <VersionsSheet
          routine={routine}
          isOpen={areVersionsOpen}
          getCurrentHtml={editor.getHtml}
          onClose={() => setAreVersionsOpen(false)}
          onRestore={html => {
            setSegment('notes');
            editor.replaceContent(html);
          }}
        />
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

export function WorkbookScreen({route}: ScreenProps<'Workbook'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const routine = useAppSelector(
    ({routines}) => routines[route.params.routineId],
  );
  return routine ? (
    <Workbook
      key={routine.id}
      routine={routine}
      initialPositionMs={route.params.positionMs}
    />
  ) : (
    <ScreenFrame title={t('workbook.title')} onBack={navigation.goBack}>
      <EmptyState
        icon="notebook-outline"
        title={t('workbook.routineDeleted')}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
  segments: {padding: SPACING.sm, paddingTop: SPACING.md},
});
