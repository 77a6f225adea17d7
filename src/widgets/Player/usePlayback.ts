import {useFocusEffect} from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import useAppState from 'react-native-appstate-hook';
import {getSourceKey} from '../../domain/clock/sources';
import {limitRange, UNBOUNDED_RANGE} from '../../domain/clock/timeRange';
import {Transport} from '../../domain/clock/Transport';
import type {
  PlaybackSource,
  PlaybackState,
  TimeRange,
  TransportCallbacks,
} from '../../domain/clock/types';
import {useAppSelector} from '../../hooks/useStore';
import {useServices} from '../../services/ServicesContext';
import {useClock, type Clock} from './useClock';

/** `source` and `range` are compared by value, so they need no memoization. */
export interface PlaybackOptions extends TransportCallbacks {
  source: PlaybackSource;
  /** Restricts playback, such as to a move's trim. */
  range?: TimeRange;
  /** Applies to the first source only. */
  initialPositionMs?: number;
  /** Plays each source as soon as it has loaded. */
  autoPlay?: boolean;
}

export interface Playback
  extends
    PlaybackState,
    Pick<Transport, 'play' | 'pause' | 'seekTo' | 'setRate' | 'setLoop'> {
  clock: Clock;
  source: PlaybackSource;
  /** What can be played. `endMs` is Infinity while the duration is unknown. */
  range: TimeRange;
  /** Connects `MediaPlayer` and `useClick`. Screens use the controls instead. */
  transport: Transport;
}

export function usePlayback({
  source,
  range = UNBOUNDED_RANGE,
  initialPositionMs = 0,
  autoPlay = false,
  ...callbacks
}: PlaybackOptions): Playback {
  const {audio} = useServices();
  const speakerDelayMs = useAppSelector(
    ({settings}) => settings.speakerDelayMs,
  );
  const [transport] = useState(() => {
    const instance = new Transport();
    instance.openSource(source, range, initialPositionMs);
    return instance;
  });
  const state = useSyncExternalStore(
    transport.subscribe,
    () => transport.state,
  );
  const clock = useClock(transport, state.isPlaying);

  const {startMs, endMs} = range;
  const trim = useMemo(() => ({startMs, endMs}), [startMs, endMs]);
  const [stableSource, setStableSource] = useState(source);
  if (getSourceKey(source) !== getSourceKey(stableSource)) {
    setStableSource(source);
  }
  const openedSource = useRef(stableSource);

  useEffect(() => {
    transport.callbacks = callbacks;
  });

  // A layout effect, so that the reset precedes any event from the new player.
  useLayoutEffect(() => {
    if (openedSource.current === stableSource) {
      transport.setTrim(trim);
    } else {
      openedSource.current = stableSource;
      transport.openSource(stableSource, trim, trim.startMs);
    }
  }, [stableSource, transport, trim]);

  useEffect(() => {
    if (autoPlay) {
      transport.play();
    }
  }, [autoPlay, stableSource, transport]);

  useEffect(
    () => transport.clock.configure({speakerDelayMs}),
    [speakerDelayMs, transport],
  );

  useFocusEffect(
    useCallback(() => {
      const releaseSession = audio.acquireSession('playback');
      return () => {
        transport.pause();
        releaseSession();
      };
    }, [audio, transport]),
  );

  useEffect(
    () => audio.subscribeToInterruption(transport.pause),
    [audio, transport],
  );

  useAppState({
    onChange: appState => {
      if (appState === 'background') {
        transport.pause();
      }
    },
  });

  const playableRange = useMemo(
    () => limitRange(trim, state.durationMs),
    [state.durationMs, trim],
  );
  return useMemo(() => {
    const {play, pause, seekTo, setRate, setLoop} = transport;
    return {
      ...state,
      play,
      pause,
      seekTo,
      setRate,
      setLoop,
      clock,
      source: stableSource,
      range: playableRange,
      transport,
    };
  }, [clock, playableRange, stableSource, state, transport]);
}
