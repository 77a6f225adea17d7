import chunk from 'lodash/chunk';
import range from 'lodash/range';
import {useCallback, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getBeatPosition, getCountNumber} from '../../../domain/count/beatMath';
import {
  getStepsPerCount,
  listCounts,
} from '../../../domain/workbook/sheet/grid';
import {formatRowLabel} from '../../../domain/workbook/sheet/labels';
import {useClockValue} from '../../../widgets/Player';
import {ClipLanes} from './ClipLanes';
import {CountCell} from './CountCell';
import type {RowProps} from './rowProps';

/** Wraps a cycle into lines of equal length: 12 counts become 6 and 6. */
function wrapCounts(cycleLength: number, maxCountsPerLine: number): number[][] {
  let countsPerLine = cycleLength;
  while (countsPerLine > Math.max(1, maxCountsPerLine)) {
    countsPerLine = Math.ceil(countsPerLine / 2);
  }
  const slotCount = Math.ceil(cycleLength / countsPerLine) * countsPerLine;
  return chunk(range(1, slotCount + 1), countsPerLine);
}

/** An eight's cells and clips. Only the row being played renders on a beat. */
export function CountGrid({
  row,
  notes = [],
  cues = [],
  clips = [],
  trackNames,
  selection,
  maxCountsPerLine,
  clock,
  actions: {editPosition},
}: RowProps): ReactElement[] {
  const {t} = useTranslation();
  const {section, startMs, endMs} = row;
  const stepsPerCount = getStepsPerCount(section);
  const stepsByCount = useMemo(
    () => new Map(listCounts(row).map(step => [step.count, step])),
    [row],
  );
  const currentCount = useClockValue(clock, positionMs => {
    'worklet';
    return positionMs >= startMs && positionMs < endMs
      ? getCountNumber(
          section,
          Math.floor(getBeatPosition(section, positionMs)),
        )
      : null;
  });
  const editCount = useCallback(
    (count: number) =>
      editPosition({row, step: stepsByCount.get(count) ?? null}),
    [editPosition, row, stepsByCount],
  );

  return wrapCounts(section.beatsPerCount, maxCountsPerLine)
    .filter(counts => counts.some(count => stepsByCount.has(count)))
    .map(counts => (
      <View key={counts[0]}>
        <View style={styles.line}>
          {counts.map(count =>
            stepsByCount.has(count) ? (
              <CountCell
                key={count}
                rowLabel={formatRowLabel(row, t)}
                count={count}
                isSilent={section.silentCounts?.includes(count) ?? false}
                hasNotes={notes.some(({step}) => step?.count === count)}
                hasCue={cues.some(({step}) => step?.count === count)}
                isCurrent={count === currentCount}
                isSelected={count === selection?.step?.count}
                onPress={editCount}
              />
            ) : (
              <View key={count} style={styles.missingCount} />
            ),
          )}
        </View>
        <ClipLanes
          spans={clips}
          trackNames={trackNames}
          startColumn={(counts[0] - 1) * stepsPerCount}
          endColumn={counts[counts.length - 1] * stepsPerCount}
        />
      </View>
    ));
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row'},
  missingCount: {flex: 1},
});
