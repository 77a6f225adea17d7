import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {StageTheme} from '../../components';
import type {CountSection} from '../../domain/count/types';
import {RADIUS, SPACING} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';
import {CountDisplay} from '../../widgets/CountDisplay';
import {PlayButton, Scrubber, type Playback} from '../../widgets/Player';

interface LoopingPlayerProps {
  playback: Playback;
  sections?: CountSection[];
  /** The picture of `playback`. */
  children: ReactNode;
}

/** Loops the video while the screen has focus, above its count and controls. */
export function LoopingPlayer({
  playback,
  sections = [],
  children,
}: LoopingPlayerProps): ReactElement {
  const {source, status, error, range, play, setLoop, clock} = playback;
  const hasVideo = source.kind !== 'silent' && error === null;
  const hasCounts = sections.length > 0 && status !== 'error';

  useFocusEffect(
    useCallback(() => {
      if (hasVideo && status === 'ready') {
        setLoop(range);
        play();
      }
    }, [hasVideo, play, range, setLoop, status]),
  );

  return (
    <View style={styles.player}>
      {children}
      <StageTheme>
        {hasVideo && (
          <View style={[styles.row, !hasCounts && styles.onlyRow]}>
            <Scrubber playback={playback} style={styles.fill} />
            {!hasCounts && <PlayButton playback={playback} />}
          </View>
        )}
        {hasCounts && (
          <View style={[styles.row, styles.countRow]}>
            <CountDisplay
              clock={clock}
              sections={sections}
              size="compact"
              style={styles.fill}
            />
            <PlayButton playback={playback} size={48} />
          </View>
        )}
      </StageTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  player: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.header,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  onlyRow: {paddingVertical: SPACING.sm},
  countRow: {paddingBottom: SPACING.md},
  fill: {flex: 1},
});
