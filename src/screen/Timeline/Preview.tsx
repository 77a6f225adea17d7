import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText, Card} from '../../components';
import type {Counts} from '../../core/counts/countOwner';
import {formatDuration} from '../../domain/formatDuration';
import type {Routine} from '../../domain/routine/types';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useWakeLock} from '../../hooks/useWakeLock';
import {RADIUS, SPACING} from '../../utils/sizes';
import {BeatDetectionStatus} from '../../widgets/BeatDetection';
import {CountDisplay} from '../../widgets/CountDisplay';
import {CueFlash} from '../../widgets/CueFlash';
import {
  MediaPlayer,
  useClockValue,
  type Clock,
  type Playback,
} from '../../widgets/Player';
import {
  MusicImportProgress,
  type MusicImport,
} from '../../widgets/RoutineForms';
import {RoutineStage} from '../../widgets/RoutineStage';

/** In a shorter portrait window, the count goes beside the picture. */
const MIN_STACKED_HEIGHT = 640;

function TimeReadout({
  clock,
  durationMs,
}: {
  clock: Clock;
  durationMs: number;
}): ReactElement {
  const seconds = useClockValue(clock, positionMs => {
    'worklet';
    return Math.floor(positionMs / 1000);
  });
  return (
    <View>
      <AppText variant="label" align="right" maxFontSizeMultiplier={1.3}>
        {formatDuration(seconds * 1000)}
      </AppText>
      <AppText
        variant="caption"
        tone="textMuted"
        align="right"
        maxFontSizeMultiplier={1.3}>
        {formatDuration(durationMs)}
      </AppText>
    </View>
  );
}

function WakeLock(): null {
  useWakeLock();
  return null;
}

interface PreviewProps {
  routine: Routine;
  playback: Playback;
  track: number;
  musicImport: MusicImport;
  onAcceptCounts(counts: Counts): void;
}

export function Preview({
  routine,
  playback,
  track,
  musicImport,
  onAcceptCounts,
}: PreviewProps): ReactElement {
  const styles = useStyles();
  // Phones have few video decoders, so a covered screen releases its own.
  const isFocused = useIsFocused();
  const {width, height} = useWindowDimensions();
  const isSideBySide = height > width && height < MIN_STACKED_HEIGHT;
  const {clock} = playback;
  return (
    <View style={[styles.preview, isSideBySide && styles.row]}>
      {playback.isPlaying && <WakeLock />}
      <View style={styles.picture}>
        {isFocused && (
          <RoutineStage
            routine={routine}
            playback={playback}
            track={track}
            style={styles.fill}
          />
        )}
      </View>
      <View style={[styles.countRow, isSideBySide && styles.besidePicture]}>
        <CountDisplay
          clock={clock}
          sections={routine.sections}
          size="compact"
          style={styles.fill}
        />
        <TimeReadout clock={clock} durationMs={routine.musicDurationMs} />
      </View>
      <CueFlash clock={clock} cues={routine.cues} size="compact" />
      <MediaPlayer playback={playback} style={styles.musicPlayer} />
      <View style={styles.notices}>
        {musicImport.isBusy ? (
          <Card>
            <MusicImportProgress musicImport={musicImport} />
          </Card>
        ) : (
          <BeatDetectionStatus
            ownerType="routine"
            ownerId={routine.id}
            isSuccessTransient={isFocused}
            onAccept={onAcceptCounts}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  preview: {flex: 1, zIndex: 1, marginHorizontal: SPACING.md},
  row: {flexDirection: 'row', gap: SPACING.xs, marginHorizontal: SPACING.sm},
  besidePicture: {flex: 3, gap: SPACING.xs},
  picture: {
    flex: 1,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: palette.surface,
  },
  musicPlayer: {position: 'absolute', inset: 0},
  countRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: 6,
  },
  notices: {position: 'absolute', top: 0, left: 0, right: 0},
  fill: {flex: 1},
}));
