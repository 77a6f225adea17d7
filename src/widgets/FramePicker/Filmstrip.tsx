import {Image} from 'expo-image';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {ADJUST_ACTIONS, getAdjustDirection} from '../../components';
import {formatDuration} from '../../domain/formatDuration';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useServices} from '../../services/ServicesContext';
import {FIXED_COLORS} from '../../utils/themes';
import {useClockValue, type Playback} from '../Player';
import {FRAME_COUNT, useFilmstripFrames} from './useFilmstripFrames';

const FILMSTRIP_HEIGHT = 52;
const PLAYHEAD_WIDTH = 5;
const SCREEN_READER_STEP_MS = 1000;

interface FilmstripProps {
  videoPath: string;
  playback: Playback;
}

/** Frames across `playback.range`. A tap or a drag moves the playhead. */
export function Filmstrip({videoPath, playback}: FilmstripProps): ReactElement {
  const {t} = useTranslation();
  const {files} = useServices();
  const styles = useStyles();
  const {clock, range, pause, seekTo} = playback;
  const {positionMs} = clock;
  const {startMs, endMs} = range;
  const framePaths = useFilmstripFrames(videoPath, range);
  const [width, setWidth] = useState(0);
  const pointsPerMs = width / (endMs - startMs);

  const positionSeconds = useClockValue(clock, currentMs => {
    'worklet';
    return Math.floor(currentMs / 1000);
  });
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (positionMs.get() - startMs) * pointsPerMs}],
  }));

  function seekToTouch({x}: {x: number}): void {
    if (pointsPerMs > 0) {
      seekTo(Math.round(startMs + x / pointsPerMs));
    }
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onStart(() => pause())
    .onUpdate(event => seekToTouch(event));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(event => seekToTouch(event));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="slider"
        aria-label={t('moveEditor.filmstrip')}
        aria-valuemin={Math.floor(startMs / 1000)}
        aria-valuemax={
          Number.isFinite(endMs) ? Math.floor(endMs / 1000) : positionSeconds
        }
        aria-valuenow={positionSeconds}
        aria-valuetext={formatDuration(positionSeconds * 1000)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={event =>
          seekTo(
            clock.getPositionMs() +
              getAdjustDirection(event) * SCREEN_READER_STEP_MS,
          )
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.strip}>
        {framePaths.map(path => (
          <Image
            key={path}
            source={{uri: files.getUri(path)}}
            cachePolicy="none"
            accessibilityLabel=""
            style={styles.frame}
          />
        ))}
        <Animated.View style={[styles.playhead, playheadStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(palette => ({
  strip: {
    height: FILMSTRIP_HEIGHT,
    flexDirection: 'row',
    pointerEvents: 'box-only',
    backgroundColor: palette.surfaceMuted,
  },
  frame: {width: `${100 / FRAME_COUNT}%`, height: '100%'},
  playhead: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    left: -PLAYHEAD_WIDTH / 2,
    width: PLAYHEAD_WIDTH,
    borderRadius: PLAYHEAD_WIDTH,
    borderWidth: 1,
    borderColor: FIXED_COLORS.scrim,
    backgroundColor: FIXED_COLORS.onVideo,
  },
}));
