import {FlashList} from '@shopify/flash-list';
import orderBy from 'lodash/orderBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button, EmptyState, FloatingButton} from '../../../components';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useStore';
import {FLOATING_BUTTON_CLEARANCE, SPACING} from '../../../utils/sizes';
import {SetCard} from './SetCard';

export function SetsSegment(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const setsById = useAppSelector(state => state.sets);
  const sets = orderBy(Object.values(setsById), set => set.createdAt, 'desc');
  const openNewSet = (): void => navigation.navigate('SetEditor');

  if (sets.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          icon="playlist-play"
          title={t('sets.empty.title')}
          message={t('sets.empty.message')}>
          <Button icon="plus" label={t('sets.newSet')} onPress={openNewSet} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <>
      <FlashList
        data={sets}
        keyExtractor={set => set.id}
        renderItem={({item}) => <SetCard set={item} />}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
      />
      <FloatingButton label={t('sets.newSet')} onPress={openNewSet} />
    </>
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1, paddingHorizontal: SPACING.lg},
  list: {
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
