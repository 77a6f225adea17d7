import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionSheet, Spinner} from '../../../components';
import {ensureCountNote} from '../../../core/countNotes';
import {storeFrame} from '../../../core/media/frames';
import {pickAndImportPhoto} from '../../../core/media/pickAndImportPhoto';
import type {Move} from '../../../domain/move/types';
import type {Routine} from '../../../domain/routine/types';
import type {Chip} from '../../../domain/workbook/notes/markup';
import {formatCountLabel} from '../../../domain/workbook/sheet/labels';
import {useAppDispatch} from '../../../hooks/useStore';
import {showToast} from '../../../utils/toast';
import {FramePicker} from '../../../widgets/FramePicker';
import {MovePicker} from '../../../widgets/MovePicker';
import type {Clock} from '../../../widgets/Player';
import {CountPicker} from './CountPicker';
import type {NotesEditor, PictureThunk} from './useNotesEditor';

export type InsertSheetName =
  'count' | 'move' | 'picture' | 'frameSource' | 'frame';

interface InsertSheetsProps {
  routine: Routine;
  clock: Clock;
  editor: NotesEditor;
  openSheet: InsertSheetName | null;
  onOpenSheetChange(name: InsertSheetName | null): void;
}

export function InsertSheets({
  routine,
  clock,
  editor,
  openSheet,
  onOpenSheetChange,
}: InsertSheetsProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dismissalActionRef = useRef<(() => void) | null>(null);
  const [frameMove, setFrameMove] = useState<Move & {videoPath: string}>();
  const [isStoringPicture, setIsStoringPicture] = useState(false);

  function closeSheet(): void {
    onOpenSheetChange(null);
  }

  /** Neither the keyboard nor another sheet can open until this one is gone. */
  function runAfterDismissal(action: () => void): void {
    dismissalActionRef.current = action;
    closeSheet();
  }

  function handleDismissed(): void {
    dismissalActionRef.current?.();
    dismissalActionRef.current = null;
  }

  function insertChip(chip: Chip): void {
    runAfterDismissal(() => editor.sendEdit({type: 'insertChip', chip}));
  }

  function insertCount(atMs: number): void {
    const id = dispatch(ensureCountNote(routine.id, atMs));
    insertChip({type: 'count', id, label: formatCountLabel(routine, atMs, t)});
  }

  async function insertPicture(
    thunk: PictureThunk,
    alt: string,
  ): Promise<void> {
    setIsStoringPicture(true);
    const name = await editor.storePicture(thunk);
    setIsStoringPicture(false);
    if (name) {
      editor.sendEdit({type: 'insertPicture', name, alt});
    }
  }

  function handleMovePick(move: Move): void {
    const {id, name, videoPath} = move;
    if (openSheet === 'move') {
      insertChip({type: 'move', id, label: name});
    } else if (videoPath) {
      setFrameMove({...move, videoPath});
      runAfterDismissal(() => onOpenSheetChange('frame'));
    } else {
      showToast('info', t('workbook.picture.needsVideo'));
    }
  }

  return (
    <>
      <CountPicker
        routine={routine}
        clock={clock}
        isOpen={openSheet === 'count'}
        onClose={closeSheet}
        onDismissed={handleDismissed}
        onPick={insertCount}
      />
      <MovePicker
        isOpen={openSheet === 'move' || openSheet === 'frameSource'}
        onClose={closeSheet}
        onDismissed={handleDismissed}
        onPick={handleMovePick}
      />
      <ActionSheet
        title={t('workbook.toolbar.picture')}
        isOpen={openSheet === 'picture'}
        onClose={closeSheet}
        actions={[
          {
            icon: 'image-outline',
            label: t('workbook.picture.photo'),
            description: t('workbook.picture.photoHint'),
            onPress: () =>
              insertPicture(pickAndImportPhoto(), t('workbook.picture.photo')),
          },
          {
            icon: 'filmstrip',
            label: t('workbook.picture.frame'),
            description: t('workbook.picture.frameHint'),
            onPress: () => onOpenSheetChange('frameSource'),
          },
        ]}
      />
      {frameMove && (
        <FramePicker
          move={frameMove}
          isOpen={openSheet === 'frame'}
          onClose={closeSheet}
          onPick={atMs => {
            closeSheet();
            insertPicture(
              storeFrame(frameMove.videoPath, atMs),
              frameMove.name,
            );
          }}
        />
      )}
      {isStoringPicture && (
        <View style={StyleSheet.absoluteFill}>
          <Spinner label={t('workbook.picture.adding')} />
        </View>
      )}
    </>
  );
}
