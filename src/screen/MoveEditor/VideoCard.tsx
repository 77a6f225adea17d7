import {useEffect, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {MoveDraft} from '../../domain/move/types';
import {createStylesHook} from '../../hooks/createStylesHook';
import {RADIUS, SPACING} from '../../utils/sizes';
import {MovePreview} from '../../widgets/MovePreview';
import {
  getMoveSource,
  PlayButton,
  Scrubber,
  usePlayback,
} from '../../widgets/Player';
import {VideoTrimmer} from './VideoTrimmer';

const MIN_VIDEO_HEIGHT = 180;
const VIDEO_HEIGHT_FRACTION = 0.27;

interface VideoCardProps {
  draft: MoveDraft;
  /** True while a sheet covers the editor. */
  isCovered: boolean;
}

export function VideoCard({draft, isCovered}: VideoCardProps): ReactElement {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const playback = usePlayback({
    source: getMoveSource(draft),
    initialPositionMs: draft.inMs,
  });
  const {source, error, pause} = playback;

  useEffect(() => {
    if (isCovered) {
      pause();
    }
  }, [isCovered, pause]);

  return (
    <View style={styles.card}>
      <MovePreview
        move={draft}
        playback={playback}
        style={{
          height: Math.max(height * VIDEO_HEIGHT_FRACTION, MIN_VIDEO_HEIGHT),
        }}
      />
      {source.kind === 'file' && !error && (
        <VideoTrimmer
          draft={draft}
          videoPath={source.path}
          playback={playback}
        />
      )}
      {source.kind === 'url' && !error && (
        <View style={styles.transport}>
          <PlayButton playback={playback} />
          <Scrubber playback={playback} style={styles.scrubber} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  scrubber: {flex: 1},
}));
