import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  EmptyState,
  IconDisc,
  ListRow,
  ScreenFrame,
  SearchField,
  SegmentedControl,
} from '../../components';
import type {ReferenceType} from '../../domain/progress/practice';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsLargeTextLayout} from '../../hooks/useIsLargeTextLayout';
import {MAX_CONTENT_WIDTH, RADIUS, SPACING} from '../../utils/sizes';
import {MoveThumbnail} from '../../widgets/MoveCover';
import {useReferenceOptions} from './useReferenceOptions';

const REFERENCE_TYPES: ReferenceType[] = ['move', 'set', 'routine'];

function NoReferences({refType}: {refType: ReferenceType}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const tab = refType === 'routine' ? 'RoutinesTab' : 'LibraryTab';
  return (
    <EmptyState
      icon="human-female-dance"
      title={t(`studio.picker.${refType}.emptyTitle`)}
      message={t(`studio.picker.${refType}.emptyMessage`)}>
      <Button
        label={t('studio.picker.openTab', {tab: t(`common.tabs.${tab}`)})}
        onPress={() => navigation.navigate('Tabs', {screen: tab})}
      />
    </EmptyState>
  );
}

export function ReferencePickerScreen(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isLargeTextLayout = useIsLargeTextLayout();
  const [refType, setRefType] = useState<ReferenceType>('move');
  const [query, setQuery] = useState('');
  const options = useReferenceOptions(refType, query);
  const isEmpty = options.length === 0 && query === '';

  return (
    <ScreenFrame title={t('studio.title')} layout="fill">
      <View style={styles.column}>
        <SegmentedControl<ReferenceType>
          label={t('studio.picker.label')}
          options={REFERENCE_TYPES.map(value => ({
            value,
            label: t(`studio.picker.${value}.label`),
          }))}
          value={refType}
          onChange={setRefType}
        />
        {!isEmpty && (
          <SearchField
            label={t('studio.picker.search')}
            value={query}
            onChangeText={setQuery}
          />
        )}
        <FlashList
          key={refType}
          data={options}
          keyExtractor={option => option.id}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
          ListEmptyComponent={
            isEmpty ? (
              <NoReferences refType={refType} />
            ) : (
              <EmptyState
                icon="magnify"
                title={t('studio.picker.noMatchTitle')}
                message={t('studio.picker.noMatchMessage')}
              />
            )
          }
          renderItem={({item}) => (
            <ListRow
              accessibilityHint={t('studio.picker.hint')}
              title={item.name}
              subtitle={item.formatDetails()}
              leading={
                !isLargeTextLayout && <MoveThumbnail move={item.cover} />
              }
              trailing={<IconDisc icon="play" />}
              onPress={() =>
                navigation.navigate('Studio', {refType, refId: item.id})
              }
              style={styles.row}
            />
          )}
        />
      </View>
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(palette => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  row: {
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
}));
