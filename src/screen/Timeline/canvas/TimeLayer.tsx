import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {TimeRange} from '../../../domain/clock/types';
import type {TimeAxis} from './useRenderWindow';

/** Positions a direct child of `TimeLayer`. */
export function getSpanStyle({startMs, endMs}: TimeRange): ViewStyle {
  return {
    position: 'absolute',
    left: `${startMs / 10}%`,
    width: `${(endMs - startMs) / 10}%`,
  };
}

export function getSpanWidth(span: TimeRange, zoom: number): number {
  return ((span.endMs - span.startMs) / 1000) * zoom;
}

interface TimeLayerProps {
  axis: TimeAxis;
  children: ReactNode;
}

/**
 * A view one second wide, whose children overflow it at percentage offsets. One
 * animated style therefore scrolls and zooms them all, without a render.
 */
export function TimeLayer({
  axis: {zoom, scrollX},
  children,
}: TimeLayerProps): ReactElement {
  // Separate styles, so that scrolling updates no layout property.
  const zoomStyle = useAnimatedStyle(() => ({width: zoom.get()}));
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -scrollX.get()}],
  }));
  return (
    <Animated.View style={[styles.layer, zoomStyle, scrollStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', top: 0, left: 0, height: 1},
});
