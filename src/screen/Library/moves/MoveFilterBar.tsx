import unionBy from 'lodash/unionBy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  ActionSheet,
  AppText,
  Button,
  Chip,
  SearchField,
  type IconName,
} from '../../../components';
import {
  isFilterActive,
  MOVE_SORT_ORDERS,
  type MoveSortOrder,
} from '../../../domain/move/searchMoves';
import {getTagKey} from '../../../domain/move/tags';
import {SPACING} from '../../../utils/sizes';
import {BpmFilterSheet} from './BpmFilterSheet';
import {formatBpmRange} from './formatBpmRange';
import {TagChips} from './TagChips';
import {TagFilterSheet} from './TagFilterSheet';
import type {MoveSearch} from './useMoveSearch';

const MAX_INLINE_TAGS = 8;

const SORT_ICONS: Record<MoveSortOrder, IconName> = {
  newest: 'clock-outline',
  name: 'sort-alphabetical-ascending',
  bpm: 'metronome',
};

export function MoveFilterBar({search}: {search: MoveSearch}): ReactElement {
  const {t} = useTranslation();
  const {filter, libraryTags, updateFilter} = search;
  const [openSheet, setOpenSheet] = useState<'sort' | 'bpm' | 'tags'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const sortLabel = t(`library.sort.${search.sortOrder}.label`);
  const tagSelection = {
    selectedTags: filter.tags,
    onChange: (tags: string[]): void => updateFilter({tags}),
  };

  return (
    <View>
      <SearchField
        label={t('library.search')}
        value={filter.query}
        onChangeText={query => updateFilter({query})}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}>
        <Chip
          icon="swap-vertical"
          label={t('library.sort.current', {order: sortLabel})}
          onPress={() => setOpenSheet('sort')}
        />
        <Chip
          role="button"
          aria-checked={undefined}
          trailingIcon="chevron-down"
          label={
            filter.bpmRange
              ? formatBpmRange(filter.bpmRange, t)
              : t('library.bpmFilter.chip')
          }
          isSelected={filter.bpmRange !== undefined}
          onPress={() => setOpenSheet('bpm')}
        />
        {libraryTags.length > MAX_INLINE_TAGS && (
          <Chip
            trailingIcon="chevron-down"
            label={t('library.tagFilter.title')}
            onPress={() => setOpenSheet('tags')}
          />
        )}
        <TagChips
          {...tagSelection}
          tags={unionBy(
            libraryTags.slice(0, MAX_INLINE_TAGS),
            filter.tags,
            getTagKey,
          )}
        />
      </ScrollView>
      {isFilterActive(filter) && (
        <View style={styles.summary}>
          <AppText
            role="status"
            aria-live="polite"
            variant="caption"
            numberOfLines={2}
            style={styles.summaryText}>
            {[
              t('library.matchCount', {
                count: search.moveCount,
                matchCount: search.matches.length,
              }),
              ...filter.tags,
            ].join(' · ')}
          </AppText>
          <Button
            isCompact
            variant="plain"
            label={t('library.clear')}
            onPress={search.clearFilter}
          />
        </View>
      )}
      <ActionSheet
        title={t('library.sort.title')}
        isOpen={openSheet === 'sort'}
        onClose={closeSheet}
        actions={MOVE_SORT_ORDERS.map(order => ({
          label: t(`library.sort.${order}.label`),
          description: t(`library.sort.${order}.description`),
          icon: order === search.sortOrder ? 'check' : SORT_ICONS[order],
          onPress: () => search.setSortOrder(order),
        }))}
      />
      <BpmFilterSheet
        isOpen={openSheet === 'bpm'}
        onClose={closeSheet}
        range={filter.bpmRange}
        onChoose={bpmRange => {
          updateFilter({bpmRange});
          closeSheet();
        }}
      />
      <TagFilterSheet
        {...tagSelection}
        tags={libraryTags}
        isOpen={openSheet === 'tags'}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chipScroller: {marginHorizontal: -SPACING.lg, marginTop: 6},
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
  },
  summaryText: {flex: 1},
});
