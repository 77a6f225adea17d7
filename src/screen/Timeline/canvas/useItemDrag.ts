import {useCallback, useEffect, useMemo, useState} from 'react';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  clamp,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
  type FrameInfo,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  dragItem,
  findHandleAt,
  type DragTarget,
  type LaneItem,
} from '../../../domain/routine/laneItems';
import type {Routine} from '../../../domain/routine/types';
import {MIN_TOUCH_SIZE} from '../../../utils/sizes';
import {getLaneAt} from './layout';
import type {TimeAxis} from './useRenderWindow';
import type {Viewport} from './useViewport';

const ACTIVATION_DISTANCE = 4;
const LONG_PRESS_MS = 300;
const AUTO_SCROLL_EDGE_WIDTH = 28;
const AUTO_SCROLL_PIXELS_PER_SECOND = 280;

interface Drag extends DragTarget {
  /** The time under the pointer at touch down. */
  grabMs: number;
}

interface ItemDragOptions {
  routine: Routine;
  viewport: Viewport;
  axis: TimeAxis;
  mountedItems: readonly LaneItem[];
  selectedItem: LaneItem | undefined;
  onSelect(itemId: string): void;
  onDrop(item: LaneItem): void;
}

interface ItemDrag {
  /** Drags the selected item or one of its handles, with no delay. */
  selectionGesture: PanGesture;
  /** Drags any item after a long press. */
  longPressGesture: PanGesture;
  /** Where the dragged item would be dropped. */
  preview: DerivedValue<LaneItem | null>;
}

export function useItemDrag({
  routine: {sections, musicDurationMs: durationMs, trackNames},
  viewport: {scrubMs, beginScrub, endScrub},
  axis: {zoom, scrollX, width},
  mountedItems,
  selectedItem,
  onSelect,
  onDrop,
}: ItemDragOptions): ItemDrag {
  const trackCount = trackNames.length;
  const [isDragging, setIsDragging] = useState(false);
  const pendingDrag = useSharedValue<Drag | null>(null);
  const activeDrag = useSharedValue<Drag | null>(null);
  /** Keeps the preview in position until the edit has rendered. */
  const droppedItem = useSharedValue<LaneItem | null>(null);
  const pointer = useSharedValue({x: 0, y: 0});

  const getTimeAt = useCallback(
    (x: number) => {
      'worklet';
      return ((scrollX.get() + x) / zoom.get()) * 1000;
    },
    [scrollX, zoom],
  );

  const getDraggedItem = useCallback(
    (drag: Drag, pointerMs: number, y: number) => {
      'worklet';
      const bounds = {sections, durationMs, trackCount};
      return dragItem(bounds, drag, pointerMs - drag.grabMs, getLaneAt(y));
    },
    [durationMs, sections, trackCount],
  );

  const preview = useDerivedValue(() => {
    const drag = activeDrag.get();
    // Reading `scrollX` here subscribes the preview to automatic scrolling.
    const pointerMs = ((scrollX.get() + pointer.get().x) / zoom.get()) * 1000;
    return drag
      ? getDraggedItem(drag, pointerMs, pointer.get().y)
      : droppedItem.get();
  });

  const scrollAtEdges = useCallback(
    ({timeSincePreviousFrame}: FrameInfo) => {
      'worklet';
      const {x} = pointer.get();
      const overshoot =
        x - clamp(x, AUTO_SCROLL_EDGE_WIDTH, width - AUTO_SCROLL_EDGE_WIDTH);
      if (activeDrag.get() && overshoot !== 0) {
        const velocity =
          clamp(overshoot / AUTO_SCROLL_EDGE_WIDTH, -1, 1) *
          AUTO_SCROLL_PIXELS_PER_SECOND;
        const deltaMs = (velocity / zoom.get()) * (timeSincePreviousFrame ?? 0);
        scrubMs.set(clamp(scrubMs.get() + deltaMs, 0, durationMs));
      }
    },
    [activeDrag, durationMs, pointer, scrubMs, width, zoom],
  );
  const autoScroll = useFrameCallback(scrollAtEdges, false);
  useEffect(() => autoScroll.setActive(isDragging), [autoScroll, isDragging]);

  const [dropCount, setDropCount] = useState(0);
  useEffect(() => droppedItem.set(null), [dropCount, droppedItem]);

  const gestures = useMemo(() => {
    function startDrag(itemId: string): void {
      setIsDragging(true);
      onSelect(itemId);
    }

    function finishDrag(item: LaneItem | null): void {
      setIsDragging(false);
      setDropCount(count => count + 1);
      if (item) {
        onDrop(item);
      }
    }

    function findTarget(positionMs: number, lane: number): DragTarget | null {
      'worklet';
      if (selectedItem?.lane === lane) {
        const handleLengthMs = (MIN_TOUCH_SIZE / zoom.get()) * 1000;
        const handle = findHandleAt(selectedItem, positionMs, handleLengthMs);
        if (handle) {
          return {item: selectedItem, handle};
        }
      }
      const item = mountedItems.find(
        other =>
          other.lane === lane &&
          other.startMs <= positionMs &&
          positionMs < other.endMs,
      );
      return item ? {item, handle: 'body'} : null;
    }

    function createGesture(isSelectionRequired: boolean): PanGesture {
      return Gesture.Pan()
        .maxPointers(1)
        .onTouchesDown((event, stateManager) => {
          const {x, y} = event.allTouches[0];
          const grabMs = getTimeAt(x);
          const target = findTarget(grabMs, getLaneAt(y));
          if (
            target &&
            (!isSelectionRequired || target.item.id === selectedItem?.id)
          ) {
            pendingDrag.set({...target, grabMs});
          } else {
            stateManager.fail();
          }
        })
        .onStart(({x, y}) => {
          const drag = pendingDrag.get();
          if (drag) {
            beginScrub();
            pointer.set({x, y});
            activeDrag.set(drag);
            scheduleOnRN(startDrag, drag.item.id);
          }
        })
        .onUpdate(({x, y}) => pointer.set({x, y}))
        .onEnd((_event, isCompleted) => {
          const drag = activeDrag.get();
          const {x, y} = pointer.get();
          const item =
            drag && isCompleted ? getDraggedItem(drag, getTimeAt(x), y) : null;
          droppedItem.set(item);
          activeDrag.set(null);
          endScrub();
          scheduleOnRN(finishDrag, item);
        });
    }

    return {
      selectionGesture: createGesture(true).minDistance(ACTIVATION_DISTANCE),
      longPressGesture:
        createGesture(false).activateAfterLongPress(LONG_PRESS_MS),
    };
  }, [
    activeDrag,
    beginScrub,
    droppedItem,
    endScrub,
    getDraggedItem,
    getTimeAt,
    mountedItems,
    onDrop,
    onSelect,
    pendingDrag,
    pointer,
    selectedItem,
    zoom,
  ]);

  return {...gestures, preview};
}
