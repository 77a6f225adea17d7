import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import {AppText} from '../../../components';
import {getTrackName} from '../../../domain/routine/labels';
import {
  splitSpansByTrack,
  type ClipSpan,
} from '../../../domain/workbook/sheet/timelineItems';
import {usePalette} from '../../../hooks/usePalette';
import {RADIUS} from '../../../utils/sizes';

const TINT_ALPHA_HEX = '2E';

interface ClipLanesProps {
  spans: readonly ClipSpan[];
  trackNames: readonly string[];
  /** The columns of one line of counts. */
  startColumn: number;
  endColumn: number;
}

/** A lane for each track, with each clip across its counts. */
export function ClipLanes({
  spans,
  trackNames,
  startColumn,
  endColumn,
}: ClipLanesProps): ReactElement[] {
  const {t} = useTranslation();
  const palette = usePalette();
  const visibleSpans = spans
    .filter(
      span => span.startColumn < endColumn && span.endColumn > startColumn,
    )
    .map(span => ({
      ...span,
      startColumn: Math.max(span.startColumn, startColumn),
      endColumn: Math.min(span.endColumn, endColumn),
      isContinuation: span.isContinuation || span.startColumn < startColumn,
    }));

  function getWidth(columnCount: number): DimensionValue {
    return `${(100 * columnCount) / (endColumn - startColumn)}%`;
  }

  return splitSpansByTrack(visibleSpans).map(lane => (
    <View key={lane[0].track} style={styles.lane}>
      {lane.map((span, index) => (
        <View
          key={span.startColumn}
          style={{
            marginLeft: getWidth(
              span.startColumn - (lane[index - 1]?.endColumn ?? startColumn),
            ),
            width: getWidth(span.endColumn - span.startColumn),
          }}>
          <View
            style={[
              styles.clip,
              span.isContinuation && styles.continuation,
              {
                borderColor: palette.chart[span.track],
                backgroundColor: palette.chart[span.track] + TINT_ALPHA_HEX,
              },
            ]}>
            <AppText variant="caption" numberOfLines={1}>
              {trackNames.length > 1
                ? `${span.name} · ${getTrackName(trackNames, span.track, t)}`
                : span.name}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  lane: {flexDirection: 'row'},
  clip: {
    marginHorizontal: 2,
    marginVertical: 1,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS.sm / 2,
    borderLeftWidth: 4,
  },
  continuation: {borderLeftWidth: 0},
});
