import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {snapToCount} from '../../domain/count/snapToCount';
import type {Move} from '../../domain/move/types';
import {addMoveClip} from '../../domain/routine/clipEdits';
import {putCue} from '../../domain/routine/cueEdits';
import {DEFAULT_CUE_DURATION_MS, type Cue} from '../../domain/routine/types';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePlan} from '../../hooks/usePlan';
import {useServices} from '../../services/ServicesContext';
import {RADIUS, SPACING} from '../../utils/sizes';
import {MovePicker} from '../../widgets/MovePicker';
import {CueSheet} from './sheets/CueSheet';
import {SectionSheet} from './sheets/SectionSheet';
import {ToolRow, type Tool, type ToolsProps} from './ToolRow';
import {useInsertClip} from './useInsertClip';

type OpenSheet =
  | {type: 'move'}
  | {type: 'cue'; cue: Cue}
  | {type: 'section'; positionMs: number};

interface ToolbarProps extends ToolsProps {
  onOpenCounts(positionMs: number): void;
}

export function Toolbar({onOpenCounts, ...props}: ToolbarProps): ReactElement {
  const {routine, selection, playback, editRoutine} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {createId} = useServices();
  const {isPro, requirePro} = usePlan();
  const insertClip = useInsertClip(props);
  const [sheet, setSheet] = useState<OpenSheet>();

  function getPlayheadMs(): number {
    return Math.floor(playback.clock.getPositionMs());
  }

  function openSheet(nextSheet: OpenSheet): void {
    playback.pause();
    setSheet(nextSheet);
  }

  function closeSheet(): void {
    setSheet(undefined);
  }

  function addMove(move: Move): void {
    closeSheet();
    insertClip((current, id) =>
      addMoveClip(current, move, {
        id,
        track: selection.activeTrack,
        startMs: getPlayheadMs(),
      }),
    );
  }

  function startNewCue(): void {
    if (requirePro('cues')) {
      const cue: Cue = {
        id: createId(),
        atMs: snapToCount(routine.sections, getPlayheadMs()),
        preset: 'beatDrop',
        text: '',
        durationMs: DEFAULT_CUE_DURATION_MS,
      };
      openSheet({type: 'cue', cue});
    }
  }

  function addCue(cue: Cue): boolean {
    const {ok} = editRoutine(current => putCue(current, cue));
    if (ok) {
      selection.selectItem(cue.id);
      playback.seekTo(cue.atMs);
    }
    return ok;
  }

  const tools: Tool[] = [
    {
      icon: 'plus-circle',
      tone: 'accent',
      label: t('timeline.addMove'),
      onPress: () => openSheet({type: 'move'}),
    },
    {
      icon: 'flash',
      tone: 'accent',
      label: t('timeline.addCue'),
      isLocked: !isPro,
      onPress: startNewCue,
    },
    {
      icon: 'flag-plus',
      tone: 'accent',
      label: t('timeline.addSection'),
      onPress: () => openSheet({type: 'section', positionMs: getPlayheadMs()}),
    },
    {
      icon: 'metronome',
      label: t('timeline.counts'),
      onPress: () => onOpenCounts(getPlayheadMs()),
    },
    {
      icon: 'notebook-outline',
      label: t('timeline.workbook'),
      onPress: () =>
        navigation.navigate('Workbook', {
          routineId: routine.id,
          positionMs: getPlayheadMs(),
        }),
    },
  ];

  return (
    <>
      <ToolRow tools={tools} labelLineCount={2} style={styles.toolbar} />
      <MovePicker
        isOpen={sheet?.type === 'move'}
        onClose={closeSheet}
        onPick={addMove}
      />
      {sheet?.type === 'cue' && (
        <CueSheet
          title={t('timeline.addCue')}
          cue={sheet.cue}
          routineDurationMs={routine.musicDurationMs}
          onSave={addCue}
          onFinished={closeSheet}
        />
      )}
      {sheet?.type === 'section' && (
        <SectionSheet
          routine={routine}
          positionMs={sheet.positionMs}
          editRoutine={editRoutine}
          onAdded={playback.seekTo}
          onFinished={closeSheet}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(palette => ({
  toolbar: {
    marginHorizontal: SPACING.xs,
    marginBottom: SPACING.xs,
    paddingVertical: 3,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
}));
