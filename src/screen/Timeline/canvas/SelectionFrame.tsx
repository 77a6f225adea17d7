import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import type {LaneItem} from '../../../domain/routine/laneItems';
import {doSpansOverlap} from '../../../domain/routine/validateTimeline';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {usePalette} from '../../../hooks/usePalette';
import {RADIUS} from '../../../utils/sizes';
import {getLaneTop, LANE_HEIGHT} from './layout';
import type {TimeAxis} from './useRenderWindow';

const HANDLE_WIDTH = 14;

interface SelectionFrameProps {
  axis: TimeAxis;
  selectedItem: LaneItem;
  preview: DerivedValue<LaneItem | null>;
  mountedItems: readonly LaneItem[];
}

/** Outlines the selected item, and follows it during a drag. */
export function SelectionFrame({
  axis: {zoom, scrollX, width},
  selectedItem,
  preview,
  mountedItems,
}: SelectionFrameProps): ReactElement {
  const styles = useStyles();
  const {text, danger} = usePalette();

  const frame = useDerivedValue(() => {
    const {startMs, endMs, lane} = preview.get() ?? selectedItem;
    const [left, right] = [startMs, endMs].map(positionMs =>
      clamp(
        (positionMs / 1000) * zoom.get() - scrollX.get(),
        -HANDLE_WIDTH,
        width + HANDLE_WIDTH,
      ),
    );
    return {left, top: getLaneTop(lane), width: Math.round(right - left)};
  });
  const widthStyle = useAnimatedStyle(() => ({
    width: frame.get().width + 2 * HANDLE_WIDTH,
  }));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: frame.get().left - HANDLE_WIDTH},
      {translateY: frame.get().top},
    ],
  }));
  const fillStyle = useAnimatedStyle(() => {
    const item = preview.get();
    const hasOverlap =
      item?.kind === 'clip' &&
      mountedItems.some(
        other =>
          other.id !== item.id &&
          other.lane === item.lane &&
          doSpansOverlap(other, item),
      );
    if (hasOverlap) {
      return {opacity: 0.9, backgroundColor: danger};
    }
    return {opacity: item ? 0.35 : 0, backgroundColor: text};
  });

  return (
    <View style={styles.overlay}>
      <Animated.View style={[styles.frame, widthStyle, positionStyle]}>
        <View style={styles.handle}>
          <View style={styles.grip} />
        </View>
        <View style={styles.body}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <View style={styles.handle}>
          <View style={styles.grip} />
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  frame: {
    position: 'absolute',
    top: 1,
    height: LANE_HEIGHT - 2,
    flexDirection: 'row',
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
  handle: {
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.text,
  },
  grip: {width: 2, height: 16, borderRadius: 1, backgroundColor: palette.page},
  body: {
    flex: 1,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: palette.text,
  },
  fill: {flex: 1},
}));
