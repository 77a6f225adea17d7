import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {putCue, removeCue, shiftCue} from '../../domain/routine/cueEdits';
import type {Cue} from '../../domain/routine/types';
import {CueSheet} from './sheets/CueSheet';
import {ToolRow, type Tool, type ToolsProps} from './ToolRow';

export function CueTools({
  cue,
  routine: {musicDurationMs},
  editRoutine,
}: ToolsProps & {cue: Cue}): ReactElement {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  const tools: Tool[] = [
    {
      icon: 'arrow-left',
      label: t('timeline.tools.earlier'),
      description: t('timeline.selection.earlier'),
      onPress: () => editRoutine(routine => shiftCue(routine, cue, -1)),
    },
    {
      icon: 'arrow-right',
      label: t('timeline.tools.later'),
      description: t('timeline.selection.later'),
      onPress: () => editRoutine(routine => shiftCue(routine, cue, 1)),
    },
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      description: t('timeline.selection.editCue'),
      onPress: () => setIsEditing(true),
    },
    {
      icon: 'trash-can-outline',
      tone: 'danger',
      label: t('common.remove'),
      description: t('timeline.selection.removeCue'),
      onPress: () => editRoutine(routine => removeCue(routine, cue.id)),
    },
  ];

  return (
    <>
      <ToolRow tools={tools} />
      {isEditing && (
        <CueSheet
          title={t('timeline.selection.editCue')}
          cue={cue}
          routineDurationMs={musicDurationMs}
          onSave={editedCue =>
            editRoutine(routine => putCue(routine, editedCue)).ok
          }
          onFinished={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
