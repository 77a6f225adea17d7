import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {isRoutine, type CountedRecord} from '../../../core/counts/countOwner';
import {RADIUS, SPACING} from '../../../utils/sizes';
import {FIXED_COLORS} from '../../../utils/themes';
import {CountDisplay} from '../../../widgets/CountDisplay';
import {MediaPlayer, type Playback} from '../../../widgets/Player';

interface MonitorProps {
  record: CountedRecord;
  playback: Playback;
  isTall: boolean;
  /** Displayed under the count. */
  children: ReactNode;
}

/** The picture beside the count. A playback error takes the place of both. */
export function Monitor({
  record,
  playback,
  isTall,
  children,
}: MonitorProps): ReactElement {
  const {source, status, error} = playback;
  const hasFailed = status === 'error';
  const hasPlayer = source.kind !== 'silent' && error !== 'notMedia';
  const hasPicture = hasPlayer && !isRoutine(record);
  const isCountLarge = isTall && !hasPicture;
  return (
    <View style={styles.row}>
      {hasPlayer && (
        <MediaPlayer
          playback={playback}
          style={(hasPicture || hasFailed) && styles.picture}
        />
      )}
      {!hasFailed && (
        <View style={[styles.column, hasPicture ? styles.narrow : styles.wide]}>
          <CountDisplay
            clock={playback.clock}
            sections={record.sections}
            size={isCountLarge ? 'large' : 'compact'}
            numeralSize={isCountLarge ? 88 : undefined}
          />
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1, flexDirection: 'row', marginBottom: SPACING.xs},
  picture: {
    flex: 1,
    borderRadius: RADIUS.md,
    backgroundColor: FIXED_COLORS.video,
  },
  column: {justifyContent: 'space-evenly', gap: SPACING.xs},
  narrow: {width: 188, marginLeft: SPACING.sm},
  wide: {flex: 1, paddingHorizontal: SPACING.sm},
});
