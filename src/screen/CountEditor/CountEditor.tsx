import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton, ScreenFrame} from '../../components';
import {
  getSoundPath,
  isRoutine,
  type CountedRecord,
  type CountOwner,
} from '../../core/counts/countOwner';
import {findFirstOneMs} from '../../domain/count/eights';
import {MAX_MEDIA_DURATION_MS} from '../../domain/limits';
import {getMovePhrase} from '../../domain/routine/fitClip';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {useWakeLock} from '../../hooks/useWakeLock';
import {SPACING} from '../../utils/sizes';
import {useClick} from '../../widgets/Click';
import {
  getMoveRange,
  getMoveSource,
  getRoutineSource,
  usePlayback,
  type PlaybackSource,
  type TimeRange,
} from '../../widgets/Player';
import {useWaveformPeaks} from '../../widgets/Waveform';
import {BeatStrip} from './monitor/BeatStrip';
import {Monitor} from './monitor/Monitor';
import {Overview} from './monitor/Overview';
import {TransportButtons} from './monitor/TransportButtons';
import {TapPad} from './TapPad';
import {ToolPanel} from './tools/ToolPanel';
import {useCountEditing} from './useCountEditing';
import {useTapAlong} from './useTapAlong';

const MIN_TALL_WINDOW_HEIGHT = 740;
const MIN_TABLET_HEIGHT = 1000;

interface CountEditorProps {
  owner: CountOwner;
  record: CountedRecord;
  initialPositionMs?: number;
}

function getPlayedMedia(record: CountedRecord): {
  source: PlaybackSource;
  range: TimeRange;
} {
  if (!isRoutine(record)) {
    return {source: getMoveSource(record), range: getMoveRange(record)};
  }
  return {
    // A tempo edit changes a silent routine's length, and a new source would stop the clock.
    source: record.musicPath
      ? getRoutineSource(record)
      : {kind: 'silent', durationMs: MAX_MEDIA_DURATION_MS},
    range: {startMs: 0, endMs: record.musicDurationMs},
  };
}

function getFirstOneMs(record: CountedRecord): number {
  return isRoutine(record)
    ? findFirstOneMs(record.sections, record.musicDurationMs)
    : getMovePhrase(record).startMs;
}

export function CountEditor({
  owner,
  record,
  initialPositionMs,
}: CountEditorProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const isTall = height >= MIN_TALL_WINDOW_HEIGHT;
  // A routine has no picture to share the height with.
  const hasExtraHeight = isRoutine(record) || height >= MIN_TABLET_HEIGHT;

  const playback = usePlayback({
    ...getPlayedMedia(record),
    initialPositionMs: initialPositionMs ?? getFirstOneMs(record),
  });
  const peaks = useWaveformPeaks(getSoundPath(record));
  const editing = useCountEditing(owner, record, playback);
  const tapAlong = useTapAlong(playback, editing);
  const [isClickOn, setIsClickOn] = useState(
    useAppSelector(({settings}) => settings.clickEnabled),
  );
  // While she taps, a dancer would follow the click instead of the music.
  useClick(playback, record.sections, isClickOn && !tapAlong.isTapping);
  useWakeLock();

  const waveformProps = {playback, peaks, sections: record.sections};
  return (
    <ScreenFrame
      layout="stage"
      title={t('countEditor.title')}
      subtitle={record.name}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon="undo"
            label={t('common.undo')}
            disabled={!editing.canUndo}
            onPress={editing.undo}
          />
          <IconButton
            icon="redo"
            label={t('common.redo')}
            disabled={!editing.canRedo}
            onPress={editing.redo}
          />
        </>
      }>
      <View style={[styles.body, isLandscape && styles.landscape]}>
        <View style={[styles.mediaPane, isLandscape && styles.half]}>
          <Monitor record={record} playback={playback} isTall={isTall}>
            <TransportButtons
              playback={playback}
              isClickOn={isClickOn}
              onClickChange={setIsClickOn}
            />
          </Monitor>
          <BeatStrip {...waveformProps} height={isTall ? 104 : 68} />
          <Overview {...waveformProps} />
        </View>
        <View
          style={[
            styles.toolPane,
            hasExtraHeight && styles.fullToolPane,
            isLandscape && styles.half,
          ]}>
          <ToolPanel
            owner={owner}
            record={record}
            playback={playback}
            editing={editing}
          />
          <TapPad
            playback={playback}
            editing={editing}
            tapAlong={tapAlong}
            minHeight={isTall ? 116 : 80}
          />
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, gap: SPACING.sm, padding: SPACING.sm},
  landscape: {flexDirection: 'row', gap: SPACING.md},
  mediaPane: {flexGrow: 1, gap: SPACING.xs},
  toolPane: {flexBasis: 384, flexShrink: 1, gap: SPACING.sm},
  fullToolPane: {flexBasis: 440},
  half: {flexBasis: 0, flexGrow: 1, flexShrink: 1},
});
