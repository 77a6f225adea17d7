import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Move} from '../../../domain/move/types';
import {FLOATING_BUTTON_CLEARANCE, SPACING} from '../../../utils/sizes';
import {MoveCard} from './MoveCard';

const TARGET_CARD_WIDTH = 190;
const MIN_COLUMN_COUNT = 2;
const CELL_PADDING = 6;

interface MoveGridProps {
  moves: readonly Move[];
  /** The grid returns to the top when this grows. */
  libraryMoveCount: number;
  header: ReactNode;
  emptyState: ReactElement;
}

function renderMove({item}: ListRenderItemInfo<Move>): ReactElement {
  return (
    <View style={styles.cell}>
      <MoveCard move={item} />
    </View>
  );
}

export function MoveGrid({
  moves,
  libraryMoveCount,
  header,
  emptyState,
}: MoveGridProps): ReactElement {
  const {width} = useWindowDimensions();
  const listRef = useRef<FlashListRef<Move>>(null);
  const previousCountRef = useRef(libraryMoveCount);
  useScrollToTop(listRef);

  useEffect(() => {
    if (libraryMoveCount > previousCountRef.current) {
      listRef.current?.scrollToOffset({offset: 0});
    }
    previousCountRef.current = libraryMoveCount;
  }, [libraryMoveCount]);

  return (
    <FlashList
      ref={listRef}
      data={moves}
      numColumns={Math.max(
        MIN_COLUMN_COUNT,
        Math.floor(width / TARGET_CARD_WIDTH),
      )}
      keyExtractor={move => move.id}
      renderItem={renderMove}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      // Anchoring would follow a card to its new position after a sort.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg - CELL_PADDING,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  header: {
    gap: SPACING.sm,
    paddingHorizontal: CELL_PADDING,
    paddingTop: SPACING.xs,
  },
  cell: {padding: CELL_PADDING},
});
