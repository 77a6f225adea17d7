import {
  useEffect,
  useMemo,
  useRef,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import Video, {
  type OnLoadData,
  type OnVideoErrorData,
  type VideoRef,
} from 'react-native-video';
import {classifyLinkError} from '../../domain/clock/classifyLinkError';
import type {Transport} from '../../domain/clock/Transport';
import type {PlaybackSource, PlayerHandle} from '../../domain/clock/types';
import {useServices} from '../../services/ServicesContext';

const PROGRESS_INTERVAL_MS = 50;

interface ClockVideoProps {
  source: Exclude<PlaybackSource, {kind: 'silent'}>;
  transport: Transport;
  isMuted: boolean;
  onBufferingChange(isBuffering: boolean): void;
}

/** The native player whose callbacks drive `transport`. */
export function ClockVideo({
  source,
  transport,
  isMuted,
  onBufferingChange,
}: ClockVideoProps): ReactElement {
  const {files} = useServices();
  const {clock, subscribe} = transport;
  const videoRef = useRef<VideoRef>(null);
  const uri = source.kind === 'file' ? files.getUri(source.path) : source.url;
  const videoSource = useMemo(() => ({uri}), [uri]);
  const isPaused = useSyncExternalStore(
    subscribe,
    () => clock.state.phase === 'paused',
  );
  const rate = useSyncExternalStore(subscribe, () => clock.state.rate);

  const player = useMemo<PlayerHandle>(
    () => ({
      seekTo: positionMs => videoRef.current?.seek(positionMs / 1000),
      pause: () => videoRef.current?.pause(),
      resume: () => videoRef.current?.resume(),
      readPositionMs: async () => {
        if (!videoRef.current) {
          throw new Error('The player is not mounted');
        }
        return (await videoRef.current.getCurrentPosition()) * 1000;
      },
    }),
    [],
  );

  useEffect(() => () => clock.setPlayer(null), [clock]);

  function handleLoad({duration, naturalSize}: OnLoadData): void {
    if (
      source.kind === 'file' &&
      source.requiresPicture &&
      naturalSize.width === 0
    ) {
      transport.handleError('undecodable');
    } else {
      // A live stream reports a duration that is negative or not finite.
      const hasDuration = Number.isFinite(duration) && duration > 0;
      transport.handleLoad(
        player,
        hasDuration ? Math.round(duration * 1000) : 0,
      );
    }
  }

  async function handleError({error}: OnVideoErrorData): Promise<void> {
    if (source.kind === 'url') {
      transport.handleError(classifyLinkError(error));
      return;
    }
    const sizeBytes = await files.getSizeBytes(source.path).catch(() => null);
    if (videoRef.current) {
      transport.handleError(sizeBytes === null ? 'missingFile' : 'undecodable');
    }
  }

  return (
    <Video
      ref={videoRef}
      testID="clock-video"
      source={videoSource}
      paused={isPaused}
      rate={rate}
      muted={isMuted}
      resizeMode="contain"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      disableAudioSessionManagement
      disableFocus={isMuted}
      allowsExternalPlayback={false}
      onLoad={handleLoad}
      onError={handleError}
      onProgress={({currentTime}) =>
        clock.addReading({positionMs: currentTime * 1000, timeMs: Date.now()})
      }
      onBuffer={({isBuffering}) => {
        clock.setBuffering(isBuffering);
        onBufferingChange(isBuffering);
      }}
      onSeek={() => clock.setBuffering(false)}
      onEnd={() => transport.handleMediaEnd()}
      onAudioBecomingNoisy={transport.pause}
      onAudioFocusChanged={({hasAudioFocus}) => {
        if (!hasAudioFocus) {
          transport.pause();
        }
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
