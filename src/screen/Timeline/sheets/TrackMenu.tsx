import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionSheet,
  FormSheet,
  FormTextField,
  type SheetAction,
} from '../../../components';
import {getTrackName} from '../../../domain/routine/labels';
import {removeTrack, renameTrack} from '../../../domain/routine/trackEdits';
import {
  MAX_TRACK_NAME_LENGTH,
  type Routine,
} from '../../../domain/routine/types';
import {useConfirm} from '../../../hooks/useConfirm';
import type {EditRoutine} from '../useRoutineEditor';

interface TrackMenuProps {
  routine: Routine;
  track: number;
  editRoutine: EditRoutine;
  isOpen: boolean;
  onClose(): void;
}

export function TrackMenu({
  routine: {trackNames, clips},
  track,
  editRoutine,
  isOpen,
  onClose,
}: TrackMenuProps): ReactElement {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  const [isRenaming, setIsRenaming] = useState(false);
  const name = getTrackName(trackNames, track, t);

  async function confirmAndRemove(): Promise<void> {
    const clipCount = clips.filter(clip => clip.track === track).length;
    const isConfirmed =
      clipCount === 0 ||
      (await requestConfirmation({
        title: t('timeline.track.removeTitle', {name}),
        message: t('timeline.track.removeMessage', {count: clipCount}),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      editRoutine(routine => removeTrack(routine, track));
    }
  }

  const actions: SheetAction[] = [
    {
      label: t('timeline.track.rename'),
      icon: 'pencil-outline',
      onPress: () => setIsRenaming(true),
    },
  ];
  if (trackNames.length > 1) {
    actions.push({
      label: t('timeline.track.remove'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: confirmAndRemove,
    });
  }

  return (
    <>
      <ActionSheet
        title={name}
        isOpen={isOpen}
        onClose={onClose}
        actions={actions}
      />
      {isRenaming && (
        <FormSheet
          title={t('timeline.track.rename')}
          submitLabel={t('common.save')}
          initialValues={{name: trackNames[track]}}
          onSubmit={values =>
            editRoutine(routine =>
              renameTrack(routine, track, values.name.trim()),
            ).ok
          }
          onFinished={() => setIsRenaming(false)}>
          <FormTextField
            name="name"
            label={t('timeline.track.name')}
            placeholder={t('timeline.track.namePlaceholder')}
            maxLength={MAX_TRACK_NAME_LENGTH}
          />
        </FormSheet>
      )}
    </>
  );
}
