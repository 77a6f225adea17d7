import {useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Video, {SelectedTrackType, type VideoRef} from 'react-native-video';
import type {Scene} from '../../domain/routine/scenes';
import type {Playback} from '../Player';
import {StageCard} from './StageCard';
import {useClipSync} from './useClipSync';

/** With audio, ExoPlayer applies a new rate only after its buffer has drained. */
const NO_AUDIO_TRACK = {type: SelectedTrackType.DISABLED};

export interface ClipVideoProps {
  uri: string;
  scene: Scene;
  playback: Playback;
  isClockRunning: boolean;
  /** Present while the clip is loaded ahead: where playback will enter it. */
  entryMs?: number;
  isCompact: boolean;
  pictureStyle?: StyleProp<ViewStyle>;
}

export function ClipVideo({
  uri,
  scene,
  playback,
  isClockRunning,
  entryMs,
  isCompact,
  pictureStyle,
}: ClipVideoProps): ReactElement {
  const {t} = useTranslation();
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({uri}), [uri]);
  const [status, setStatus] = useState<'loading' | 'ready' | 'error'>(
    'loading',
  );
  const {move} = scene;
  const isFile = move.videoPath !== undefined;
  const isLoaded = status === 'ready';
  const isPlaying =
    isLoaded && isClockRunning && entryMs === undefined && scene.rate > 0;
  const rateFactor = useClipSync({
    videoRef,
    transport: playback.transport,
    segment: scene,
    isLoaded,
    isPlaying,
    entryMs,
  });

  if (status === 'error') {
    return (
      <StageCard
        icon="video-off-outline"
        title={move.name}
        caption={t('timeline.stage.unplayable')}
        isCompact={isCompact}
      />
    );
  }
  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, pictureStyle]}>
        <Video
          ref={videoRef}
          testID="clip-video"
          source={source}
          paused={!isPlaying}
          rate={(scene.rate || 1) * playback.rate * rateFactor}
          resizeMode="contain"
          muted
          selectedAudioTrack={NO_AUDIO_TRACK}
          disableFocus
          disableAudioSessionManagement
          allowsExternalPlayback={false}
          // A stream may report its size late; a file without one cannot be decoded.
          onLoad={({naturalSize}) =>
            setStatus(isFile && naturalSize.width === 0 ? 'error' : 'ready')
          }
          onError={() => setStatus('error')}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {!isFile && !isLoaded && (
        <StageCard
          icon="link-variant"
          title={move.name}
          caption={t('common.loading')}
          isCompact={isCompact}
        />
      )}
    </>
  );
}
