import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {ActionSheet, FormSheet, type SheetAction} from '../../../components';
import {startBeatDetection} from '../../../core/beat';
import {formatTime, parseTime} from '../../../domain/parseTime';
import {acceptEdit} from '../../../domain/routine/editResult';
import {createLengthSchema} from '../../../domain/routine/formSchemas';
import type {Routine} from '../../../domain/routine/types';
import {useShareAction} from '../../../hooks/useShareAction';
import {useAppDispatch} from '../../../hooks/useStore';
import {
  LengthField,
  RenameRoutineSheet,
  useDeleteRoutine,
  type MusicImport,
} from '../../../widgets/RoutineForms';
import type {RoutineEditor} from '../useRoutineEditor';
import {useChangeDuration} from './useChangeDuration';

interface RoutineMenusProps {
  routine: Routine;
  editor: RoutineEditor;
  musicImport: MusicImport;
  isRoutineMenuOpen: boolean;
  isMusicMenuOpen: boolean;
  onClose(): void;
}

export function RoutineMenus({
  routine,
  editor,
  musicImport,
  isRoutineMenuOpen,
  isMusicMenuOpen,
  onClose,
}: RoutineMenusProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirmAndDelete = useDeleteRoutine();
  const confirmAndChangeDuration = useChangeDuration(editor);
  const shareAction = useShareAction('routine', routine.id);
  const [openForm, setOpenForm] = useState<'name' | 'length'>();

  function updateFields(changes: Partial<Routine>): boolean {
    return editor.editRoutine(current => acceptEdit({...current, ...changes}))
      .ok;
  }

  function findBeat(): void {
    dispatch(startBeatDetection({ownerType: 'routine', ownerId: routine.id}));
  }

  async function chooseMusic(): Promise<void> {
    const music = await musicImport.importMusic();
    if (
      music &&
      (await confirmAndChangeDuration(music.musicDurationMs, music))
    ) {
      findBeat();
    }
  }

  const musicActions: SheetAction[] = routine.musicPath
    ? [
        {
          label: t('routines.music.replace'),
          description: t('routines.music.formats'),
          icon: 'music-note-plus',
          onPress: chooseMusic,
        },
        {
          label: t('countEditor.detection.start'),
          icon: 'waveform',
          onPress: findBeat,
        },
        {
          label: t('routines.music.remove'),
          description: t('routines.music.removeDescription'),
          icon: 'music-note-off',
          onPress: () =>
            updateFields({musicPath: undefined, musicName: undefined}),
        },
      ]
    : [
        {
          label: t('routines.music.choose'),
          description: t('routines.music.formats'),
          icon: 'music-note-plus',
          onPress: chooseMusic,
        },
        {
          label: t('routines.changeLength'),
          icon: 'timer-outline',
          onPress: () => setOpenForm('length'),
        },
      ];
  const routineActions: SheetAction[] = [
    {
      label: t('routines.rename'),
      icon: 'pencil-outline',
      onPress: () => setOpenForm('name'),
    },
    ...musicActions,
    shareAction,
    {
      label: t('routines.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => confirmAndDelete(routine),
    },
  ];

  return (
    <>
      <ActionSheet
        title={routine.name}
        isOpen={isRoutineMenuOpen}
        onClose={onClose}
        actions={routineActions}
      />
      <ActionSheet
        title={routine.musicName ?? t('routines.music.label')}
        isOpen={isMusicMenuOpen}
        onClose={onClose}
        actions={musicActions}
      />
      {openForm === 'name' && (
        <RenameRoutineSheet
          name={routine.name}
          onRename={name => updateFields({name})}
          onFinished={() => setOpenForm(undefined)}
        />
      )}
      {openForm === 'length' && (
        <FormSheet
          title={t('routines.changeLength')}
          submitLabel={t('common.save')}
          initialValues={{duration: formatTime(routine.musicDurationMs)}}
          validationSchema={object({duration: createLengthSchema(t)})}
          onSubmit={({duration}) =>
            confirmAndChangeDuration(
              parseTime(duration) ?? routine.musicDurationMs,
            )
          }
          onFinished={() => setOpenForm(undefined)}>
          <LengthField label={t('routines.length')} />
        </FormSheet>
      )}
    </>
  );
}
