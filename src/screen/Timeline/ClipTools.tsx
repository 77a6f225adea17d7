import range from 'lodash/range';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, type SheetAction} from '../../components';
import {
  duplicateClip,
  removeClip,
  resizeClip,
  shiftClip,
} from '../../domain/routine/clipEdits';
import {moveClipToTrack} from '../../domain/routine/trackEdits';
import {MAX_TRACK_COUNT, type TimelineClip} from '../../domain/routine/types';
import {ToolRow, type Tool, type ToolsProps} from './ToolRow';
import {useInsertClip} from './useInsertClip';

export function ClipTools({
  clip,
  ...props
}: ToolsProps & {clip: TimelineClip}): ReactElement {
  const {t} = useTranslation();
  const {editRoutine} = props;
  const {trackNames} = props.routine;
  const insertClip = useInsertClip(props);
  const [isTrackMenuOpen, setIsTrackMenuOpen] = useState(false);

  const tools: Tool[] = [
    {
      icon: 'arrow-left',
      label: t('timeline.tools.earlier'),
      description: t('timeline.selection.earlier'),
      onPress: () => editRoutine(routine => shiftClip(routine, clip, -1)),
    },
    {
      icon: 'arrow-right',
      label: t('timeline.tools.later'),
      description: t('timeline.selection.later'),
      onPress: () => editRoutine(routine => shiftClip(routine, clip, 1)),
    },
    {
      icon: 'arrow-collapse-horizontal',
      label: t('timeline.tools.shorter'),
      description: t('timeline.selection.shorter'),
      onPress: () => editRoutine(routine => resizeClip(routine, clip, -1)),
    },
    {
      icon: 'arrow-expand-horizontal',
      label: t('timeline.tools.longer'),
      description: t('timeline.selection.longer'),
      onPress: () => editRoutine(routine => resizeClip(routine, clip, 1)),
    },
    {
      icon: 'swap-vertical',
      label: t('timeline.tools.track'),
      description: t('timeline.selection.changeTrack'),
      onPress: () => setIsTrackMenuOpen(true),
    },
    {
      icon: 'content-copy',
      label: t('timeline.tools.repeat'),
      description: t('timeline.selection.duplicate'),
      onPress: () =>
        insertClip((routine, id) => duplicateClip(routine, clip, id)),
    },
    {
      icon: 'trash-can-outline',
      tone: 'danger',
      label: t('common.remove'),
      description: t('timeline.selection.removeClip'),
      onPress: () => editRoutine(routine => removeClip(routine, clip.id)),
    },
  ];

  const trackActions = range(Math.min(trackNames.length + 1, MAX_TRACK_COUNT))
    .filter(track => track !== clip.track)
    .map((track): SheetAction => {
      const isNew = track === trackNames.length;
      return {
        label: isNew
          ? t('timeline.selection.newTrack')
          : t('timeline.trackNumber', {number: track + 1}),
        description: trackNames[track],
        icon: isNew ? 'playlist-plus' : 'swap-vertical',
        onPress: () =>
          editRoutine(routine => moveClipToTrack(routine, clip, track)),
      };
    });

  return (
    <>
      <ToolRow tools={tools} />
      <ActionSheet
        title={t('timeline.selection.changeTrack')}
        isOpen={isTrackMenuOpen}
        onClose={() => setIsTrackMenuOpen(false)}
        actions={trackActions}
      />
    </>
  );
}
