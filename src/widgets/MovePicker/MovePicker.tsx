import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {
  EmptyState,
  ListRow,
  SearchField,
  Sheet,
  type SheetProps,
} from '../../components';
import {filterMoves, sortMoves} from '../../domain/move/searchMoves';
import type {Move} from '../../domain/move/types';
import {useIsLargeTextLayout} from '../../hooks/useIsLargeTextLayout';
import {useAppSelector} from '../../hooks/useStore';
import {MoveThumbnail} from '../MoveCover';
import {formatMoveDetails} from './formatMoveDetails';

interface MoveListProps {
  /** The sheet stays open until the caller clears `isOpen`. */
  onPick(move: Move): void;
  renderTrailing?(move: Move): ReactNode;
}

type MovePickerProps = MoveListProps &
  Pick<SheetProps, 'isOpen' | 'onClose' | 'onDismissed' | 'footer'>;

function MoveList({onPick, renderTrailing}: MoveListProps): ReactElement {
  const {t} = useTranslation();
  const isLargeTextLayout = useIsLargeTextLayout();
  const movesById = useAppSelector(state => state.moves);
  const [query, setQuery] = useState('');
  const listRef = useRef<FlashListRef<Move>>(null);
  const moves = useMemo(
    () => sortMoves(Object.values(movesById), 'name'),
    [movesById],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  if (moves.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          icon="video-plus-outline"
          title={t('library.picker.emptyTitle')}
          message={t('library.picker.emptyMessage')}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <SearchField
        label={t('library.search')}
        value={query}
        onChangeText={changeQuery}
      />
      <FlashList
        ref={listRef}
        data={filterMoves(moves, {query, tags: []})}
        keyExtractor={move => move.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('library.noMatch.title')} />
        }
        renderItem={({item: move}) => (
          <ListRow
            title={move.name}
            subtitle={formatMoveDetails(move, t)}
            leading={!isLargeTextLayout && <MoveThumbnail move={move} />}
            trailing={renderTrailing?.(move)}
            onPress={() => onPick(move)}
            style={styles.row}
          />
        )}
      />
    </>
  );
}

export function MovePicker({
  onPick,
  renderTrailing,
  ...sheetProps
}: MovePickerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('library.picker.title')} isFullHeight>
      <MoveList onPick={onPick} renderTrailing={renderTrailing} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1},
  row: {paddingVertical: 6},
});
