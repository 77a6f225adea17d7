import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components';
import type {Routine} from '../../../domain/routine/types';
import {
  findNextRowStartMs,
  findPreviousRowStartMs,
} from '../../../domain/workbook/notes/seekTargets';
import {CountDisplay} from '../../../widgets/CountDisplay';
import {PlayButton, type Playback} from '../../../widgets/Player';
import {RoutineStage} from '../../../widgets/RoutineStage';
import {DockFrame} from './DockFrame';

interface RoutineDockProps {
  routine: Routine;
  playback: Playback;
  track: number;
}

export function RoutineDock({
  routine,
  playback,
  track,
}: RoutineDockProps): ReactElement {
  const {t} = useTranslation();
  const {clock, loop, seekTo, setLoop} = playback;
  return (
    <DockFrame
      stage={
        routine.clips.length > 0 && (
          <RoutineStage
            routine={routine}
            playback={playback}
            track={track}
            style={styles.fill}
          />
        )
      }
      status={
        <View style={styles.status}>
          <CountDisplay
            size="compact"
            clock={clock}
            sections={routine.sections}
            style={styles.fill}
          />
          {loop && (
            <IconButton
              variant="secondary"
              icon="repeat-off"
              label={t('workbook.player.stopLoop')}
              onPress={() => setLoop(null)}
            />
          )}
        </View>
      }
      controls={
        <>
          <IconButton
            icon="skip-previous"
            label={t('workbook.player.previousEight')}
            onPress={() =>
              seekTo(findPreviousRowStartMs(routine, clock.getPositionMs()))
            }
          />
          <PlayButton playback={playback} />
          <IconButton
            icon="skip-next"
            label={t('workbook.player.nextEight')}
            onPress={() =>
              seekTo(findNextRowStartMs(routine, clock.getPositionMs()))
            }
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
});
