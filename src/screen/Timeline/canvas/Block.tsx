import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {Touchable, type Tone} from '../../../components';
import type {TimeRange} from '../../../domain/clock/types';
import type {Move} from '../../../domain/move/types';
import {RADIUS} from '../../../utils/sizes';
import {MoveCover} from '../../../widgets/MoveCover';
import {CanvasText} from './CanvasText';
import {LANE_INSET} from './layout';
import {getSpanStyle, getSpanWidth} from './TimeLayer';
import type {TimeAxis} from './useRenderWindow';

const MAX_LABEL_WIDTH = 240;

const DETAIL_LEVELS = [
  {detail: 'full', minWidth: 120},
  {detail: 'twoLines', minWidth: 60},
  {detail: 'oneLine', minWidth: 30},
] as const;

type BlockDetail = (typeof DETAIL_LEVELS)[number]['detail'] | 'none';

/** A block takes this instead of the zoom, so most zoom steps do not render it. */
export function getBlockDetail(
  span: TimeRange,
  zoomLevel: number,
): BlockDetail {
  const width = getSpanWidth(span, zoomLevel);
  return (
    DETAIL_LEVELS.find(({minWidth}) => width >= minWidth)?.detail ?? 'none'
  );
}

interface StickyLabelProps extends TimeRange {
  axis: TimeAxis;
  style: ViewStyle;
  children: ReactNode;
}

/** Stays at the viewport's left edge while its block scrolls past. */
function StickyLabel({
  startMs,
  endMs,
  axis: {zoom, scrollX},
  style,
  children,
}: StickyLabelProps): ReactElement {
  const labelWidth = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => {
    const blockLeft = (startMs / 1000) * zoom.get();
    const blockWidth = ((endMs - startMs) / 1000) * zoom.get();
    const maxOffset = Math.max(0, blockWidth - labelWidth.get());
    return {
      transform: [{translateX: clamp(scrollX.get() - blockLeft, 0, maxOffset)}],
    };
  });
  return (
    <View
      aria-hidden
      style={[styles.stickyTrack, getSpanStyle({startMs, endMs}), style]}>
      <Animated.View
        onLayout={event => labelWidth.set(event.nativeEvent.layout.width)}
        style={[styles.stickyLabel, offsetStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

export interface BlockPlacement {
  /** The part of the block that is inside the render window. */
  mountedStartMs: number;
  mountedEndMs: number;
  detail: BlockDetail;
  axis: TimeAxis;
}

interface BlockProps extends TimeRange, BlockPlacement {
  top: number;
  height: number;
  color: string;
  tone: Tone;
  title: string;
  subtitle?: string;
  move?: Move;
  accessibleLabel: string;
  onPress(): void;
}

/** A section, clip or cue, labelled in as much detail as its width allows. */
export function Block(props: BlockProps): ReactElement {
  const {startMs, endMs, title, subtitle, tone, move, detail, axis, onPress} =
    props;
  const rowStyle = {top: props.top, height: props.height};
  return (
    <>
      <Touchable
        aria-label={props.accessibleLabel}
        onPress={onPress}
        style={[
          getSpanStyle({
            startMs: props.mountedStartMs,
            endMs: props.mountedEndMs,
          }),
          rowStyle,
        ]}>
        <View style={[styles.fill, {backgroundColor: props.color}]}>
          {(detail === 'oneLine' || detail === 'twoLines') && (
            <CanvasText
              variant="label"
              tone={tone}
              numberOfLines={detail === 'oneLine' ? 1 : 2}
              style={styles.compactTitle}>
              {title}
            </CanvasText>
          )}
        </View>
      </Touchable>
      {detail === 'full' && (
        <StickyLabel
          startMs={startMs}
          endMs={endMs}
          axis={axis}
          style={rowStyle}>
          {move?.coverPath !== undefined && (
            <MoveCover move={move} style={styles.cover} />
          )}
          <View style={styles.titles}>
            <CanvasText variant="label" tone={tone} style={styles.title}>
              {title}
            </CanvasText>
            {subtitle !== undefined && (
              <CanvasText tone={tone}>{subtitle}</CanvasText>
            )}
          </View>
        </StickyLabel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: {
    flex: 1,
    justifyContent: 'center',
    marginVertical: LANE_INSET,
    marginRight: 1,
    borderRadius: RADIUS.sm,
  },
  compactTitle: {paddingLeft: 5, paddingRight: 2},
  stickyTrack: {
    maxWidth: MAX_LABEL_WIDTH,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  stickyLabel: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  cover: {width: 38, height: 38, borderRadius: 6},
  titles: {flexShrink: 1, paddingHorizontal: 5},
  title: {fontSize: 12},
});
