import {useEffect, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {StageTheme} from '../../components';
import type {MoveDraft} from '../../domain/move/types';
import {RADIUS, SPACING} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';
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
      <StageTheme>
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
      </StageTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.header,
  },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  scrubber: {flex: 1},
});
