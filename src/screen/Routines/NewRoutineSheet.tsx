import {useFormikContext} from 'formik';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {Banner, FormSheet, Icon, IconButton, ListRow} from '../../components';
import {startBeatDetection} from '../../core/beat';
import {saveRoutine} from '../../core/slices/routines.slice';
import {formatDuration} from '../../domain/formatDuration';
import {parseTime} from '../../domain/parseTime';
import {
  createRoutine,
  type RoutineMusic,
} from '../../domain/routine/createRoutine';
import {
  createLengthSchema,
  createNameSchema,
} from '../../domain/routine/formSchemas';
import {DEFAULT_ROUTINE_DURATION_MS} from '../../domain/routine/types';
import {useCommitAction} from '../../hooks/useCommitAction';
import {useAppDispatch} from '../../hooks/useStore';
import {useServices} from '../../services/ServicesContext';
import {
  LengthField,
  MusicImportProgress,
  NameField,
  useMusicImport,
  type MusicImport,
} from '../../widgets/RoutineForms';

interface NewRoutineValues {
  name: string;
  music: RoutineMusic | null;
  duration: string;
}

const INITIAL_VALUES: NewRoutineValues = {
  name: '',
  music: null,
  duration: formatDuration(DEFAULT_ROUTINE_DURATION_MS),
};

interface MusicFieldsProps {
  musicImport: MusicImport;
  error: string | undefined;
  onChoose(): void;
}

function MusicFields({
  musicImport,
  error,
  onChoose,
}: MusicFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {values, setValues, setFieldValue} =
    useFormikContext<NewRoutineValues>();

  async function chooseMusic(): Promise<void> {
    onChoose();
    const music = await musicImport.importMusic();
    if (music) {
      setValues(current => ({
        ...current,
        music,
        name: current.name || music.musicName,
      }));
    }
  }

  if (musicImport.isBusy) {
    return <MusicImportProgress musicImport={musicImport} />;
  }
  if (values.music) {
    return (
      <ListRow
        icon="music-note"
        title={values.music.musicName}
        subtitle={formatDuration(values.music.musicDurationMs)}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={t('routines.music.remove')}
            onPress={() => setFieldValue('music', null)}
          />
        }
      />
    );
  }
  return (
    <>
      <ListRow
        icon="music-note-plus"
        title={t('routines.music.choose')}
        subtitle={t('routines.music.formats')}
        trailing={<Icon name="chevron-right" tone="textMuted" />}
        onPress={chooseMusic}
      />
      {error !== undefined && <Banner type="error" message={error} />}
      <LengthField label={t('routines.lengthWithoutMusic')} />
    </>
  );
}

interface NewRoutineSheetProps {
  /** `routineId` is undefined when the sheet was closed without creating one. */
  onFinished(routineId: string | undefined): void;
}

export function NewRoutineSheet({
  onFinished,
}: NewRoutineSheetProps): ReactElement {
  const {t} = useTranslation();
  const {createId} = useServices();
  const dispatch = useAppDispatch();
  const commitAction = useCommitAction();
  const [musicError, setMusicError] = useState<string>();
  const musicImport = useMusicImport(setMusicError);
  const createdIdRef = useRef<string>(undefined);

  async function saveNewRoutine({
    name,
    music,
    duration,
  }: NewRoutineValues): Promise<boolean> {
    const id = createId();
    const musicFields = music ?? {
      musicDurationMs: parseTime(duration) ?? DEFAULT_ROUTINE_DURATION_MS,
    };
    const routine = createRoutine(
      {id, name: name.trim(), ...musicFields},
      new Date(),
    );
    const isSaved = await commitAction(saveRoutine(routine));
    if (isSaved) {
      createdIdRef.current = id;
      dispatch(startBeatDetection({ownerType: 'routine', ownerId: id}));
    }
    return isSaved;
  }

  return (
    <FormSheet
      title={t('routines.newRoutine')}
      submitLabel={t('routines.create')}
      isSubmitDisabled={musicImport.isBusy}
      initialValues={INITIAL_VALUES}
      validationSchema={object({
        name: createNameSchema(t),
        duration: string().when('music', ([music], schema) =>
          music ? schema : createLengthSchema(t),
        ),
      })}
      onSubmit={saveNewRoutine}
      onFinished={() => onFinished(createdIdRef.current)}>
      <NameField />
      <MusicFields
        musicImport={musicImport}
        error={musicError}
        onChoose={() => setMusicError(undefined)}
      />
    </FormSheet>
  );
}
