import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import {Button} from '../../../components';
import {findStartedIndex} from '../../../domain/workbook/sheet/findStartedIndex';
import {
  findRow,
  type SheetGrid,
  type SheetRow,
} from '../../../domain/workbook/sheet/grid';
import {SPACING} from '../../../utils/sizes';
import {useClockValue, type Clock} from '../../../widgets/Player';

const MANUAL_SCROLL_THRESHOLD = 44;

interface FollowingListProps extends Pick<
  FlashListProps<SheetRow>,
  'renderItem' | 'ListHeaderComponent' | 'contentContainerStyle'
> {
  grid: SheetGrid;
  clock: Clock;
  isPlaying: boolean;
  editedRowIndex: number | undefined;
}

interface ScrollTarget {
  rowIndex: number;
  /** The least distance from the row since the automatic scroll. */
  distance: number;
  isScrolling: boolean;
}

interface CurrentRowObserverProps extends Pick<
  FollowingListProps,
  'grid' | 'clock' | 'isPlaying'
> {
  /** Also called when playback starts. */
  onChange(rowIndex: number): void;
}

/** A component of its own, so that the clock never renders the list. */
function CurrentRowObserver({
  grid: {rowStartsMs},
  clock,
  isPlaying,
  onChange,
}: CurrentRowObserverProps): null {
  const rowIndex = useClockValue(clock, positionMs => {
    'worklet';
    return Math.max(0, findStartedIndex(rowStartsMs, positionMs));
  });
  const previousRef = useRef({rowIndex, isPlaying});
  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = {rowIndex, isPlaying};
    if (rowIndex !== previous.rowIndex || (isPlaying && !previous.isPlaying)) {
      onChange(rowIndex);
    }
  }, [isPlaying, onChange, rowIndex]);
  return null;
}

/**
 * Keeps the edited row in view, or else the row being played. Scrolling by hand
 * suspends that until the dancer asks for it or the music stops.
 */
export function FollowingList({
  grid,
  clock,
  isPlaying,
  editedRowIndex,
  ...listProps
}: FollowingListProps): ReactElement {
  const {t} = useTranslation();
  const listRef = useRef<FlashListRef<SheetRow>>(null);
  const [initialRowIndex] = useState(
    () => findRow(grid, clock.getPositionMs()).index,
  );
  const targetRef = useRef<ScrollTarget>({
    rowIndex: initialRowIndex,
    distance: Infinity,
    isScrolling: false,
  });
  const [isSuspended, setIsSuspended] = useState(false);
  const isEditing = editedRowIndex !== undefined;
  if (isSuspended && !isPlaying) {
    setIsSuspended(false);
  }

  const scrollToRow = useCallback(
    async (rowIndex: number, {animated} = {animated: true}) => {
      const target = {rowIndex, distance: Infinity, isScrolling: true};
      targetRef.current = target;
      await listRef.current?.scrollToIndex({index: rowIndex, animated});
      target.isScrolling = false;
    },
    [],
  );

  const revealEditedRow = useCallback(() => {
    if (editedRowIndex !== undefined) {
      scrollToRow(editedRowIndex, {animated: false});
    }
  }, [editedRowIndex, scrollToRow]);
  useEffect(revealEditedRow, [revealEditedRow]);

  /**
   * A screen reader or a trackpad scrolls without a drag. Only a manual scroll
   * moves away from the target row.
   */
  function detectManualScroll(
    event: NativeSyntheticEvent<NativeScrollEvent>,
  ): void {
    const target = targetRef.current;
    const list = listRef.current;
    const layout = list?.getLayout(target.rowIndex);
    if (!list || !layout) {
      return;
    }
    const distance = Math.abs(
      layout.y + list.getFirstItemOffset() - event.nativeEvent.contentOffset.y,
    );
    if (target.isScrolling || !isPlaying || distance < target.distance) {
      target.distance = distance;
    } else if (distance > target.distance + MANUAL_SCROLL_THRESHOLD) {
      setIsSuspended(true);
    }
  }

  function followRow(rowIndex: number): void {
    if (!isSuspended && !isEditing) {
      scrollToRow(rowIndex);
    }
  }

  function resumeFollowing(): void {
    setIsSuspended(false);
    scrollToRow(findRow(grid, clock.getPositionMs()).index);
  }

  return (
    <View style={styles.container} onLayout={revealEditedRow}>
      <FlashList
        {...listProps}
        ref={listRef}
        data={grid.rows}
        keyExtractor={row => String(row.index)}
        initialScrollIndex={initialRowIndex > 0 ? initialRowIndex : undefined}
        keyboardShouldPersistTaps="always"
        onScrollBeginDrag={() => setIsSuspended(isPlaying)}
        onScroll={detectManualScroll}
      />
      <CurrentRowObserver
        grid={grid}
        clock={clock}
        isPlaying={isPlaying}
        onChange={followRow}
      />
      {isSuspended && !isEditing && (
        <Button
          isCompact
          icon="crosshairs-gps"
          label={t('countSheet.follow')}
          onPress={resumeFollowing}
          style={styles.followButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  followButton: {position: 'absolute', bottom: SPACING.md, alignSelf: 'center'},
});
