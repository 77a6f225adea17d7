import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Spinner, StageTheme} from '../../components';
import {getSourceKey} from '../../domain/clock/sources';
import {useIsOnline} from '../../hooks/useIsOnline';
import {ClockVideo} from './ClockVideo';
import {PlaybackErrorNotice} from './PlaybackErrorNotice';
import type {Playback} from './usePlayback';

const LINK_TIMEOUT_MS = 20_000;

interface MediaPlayerProps {
  playback: Playback;
  isMuted?: boolean;
  /** Without a size, the player is invisible until it has an error to display. */
  style?: StyleProp<ViewStyle>;
  /** Applies to the picture alone, so that a mirror leaves messages readable. */
  pictureStyle?: StyleProp<ViewStyle>;
}

/** Fails a link when offline or unresponsive, and reloads it on reconnection. */
function useLinkMonitor({source, status, error, transport}: Playback): void {
  const isOnline = useIsOnline();
  const needsConnection = source.kind === 'url' && error !== 'notMedia';

  useEffect(() => {
    if (needsConnection && !isOnline && error !== 'offline') {
      transport.handleError('offline');
    }
  });

  useEffect(() => {
    if (isOnline && transport.state.error === 'offline') {
      transport.retryLoad();
    }
  }, [isOnline, transport]);

  useEffect(() => {
    if (source.kind !== 'url' || status !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(
      () => transport.handleError('deadLink'),
      LINK_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [source, status, transport]);
}

/** Mount exactly one for each `playback` of a file or URL, music included. */
export function MediaPlayer({
  playback,
  isMuted = false,
  style,
  pictureStyle,
}: MediaPlayerProps): ReactElement {
  const {source, status, error, isPlaying, transport} = playback;
  const [isBuffering, setIsBuffering] = useState(false);
  const isBusy =
    source.kind === 'url' &&
    !error &&
    (status === 'loading' || (isBuffering && isPlaying));
  useLinkMonitor(playback);

  return (
    <StageTheme>
      <View testID="media-player" style={[styles.container, style]}>
        {source.kind !== 'silent' && !error && (
          <View aria-hidden style={[StyleSheet.absoluteFill, pictureStyle]}>
            <ClockVideo
              key={getSourceKey(source)}
              source={source}
              transport={transport}
              isMuted={isMuted}
              onBufferingChange={setIsBuffering}
            />
          </View>
        )}
        {isBusy && (
          <View style={StyleSheet.absoluteFill}>
            <Spinner />
          </View>
        )}
        {error && (
          <PlaybackErrorNotice error={error} onRetry={transport.retryLoad} />
        )}
      </View>
    </StageTheme>
  );
}

const styles = StyleSheet.create({container: {overflow: 'hidden'}});
