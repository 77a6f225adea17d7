import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button, EmptyState, FloatingButton} from '../../../components';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {usePlan} from '../../../hooks/usePlan';
import {SPACING} from '../../../utils/sizes';
import {MoveSourceSheet} from '../../../widgets/MoveSourceSheet';
import {DraftOffers} from '../unfinished/DraftOffers';
import {OrphanedVideoOffer} from '../unfinished/OrphanedVideoOffer';
import {MoveFilterBar} from './MoveFilterBar';
import {MoveGrid} from './MoveGrid';
import type {MoveSearch} from './useMoveSearch';

export function MovesSegment({search}: {search: MoveSearch}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {requireQuota} = usePlan();
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);

  function prepareNewMove(): boolean {
    if (requireQuota('moves') === 0) {
      return false;
    }
    // An active filter could hide the new move on return.
    search.clearFilter();
    return true;
  }

  function openSharedFile(): void {
    search.clearFilter();
    navigation.navigate('PackageImport');
  }

  const offers = (
    <>
      <OrphanedVideoOffer />
      <DraftOffers />
    </>
  );

  return (
    <>
      {search.moveCount === 0 ? (
        <ScrollView contentContainerStyle={styles.emptyLibrary}>
          {offers}
          <EmptyState
            icon="dance-ballroom"
            title={t('library.empty.title')}
            message={t('library.empty.message')}>
            <Button
              icon="plus"
              label={t('library.add.title')}
              onPress={() => setIsAddMenuOpen(true)}
            />
          </EmptyState>
        </ScrollView>
      ) : (
        <>
          <MoveGrid
            moves={search.matches}
            libraryMoveCount={search.moveCount}
            header={
              <>
                {offers}
                <MoveFilterBar search={search} />
              </>
            }
            emptyState={
              <EmptyState
                icon="magnify"
                title={t('library.noMatch.title')}
                message={t('library.noMatch.message')}>
                <Button
                  variant="secondary"
                  label={t('library.clearFilters')}
                  onPress={search.clearFilter}
                />
              </EmptyState>
            }
          />
          <FloatingButton
            label={t('library.add.title')}
            onPress={() => setIsAddMenuOpen(true)}
          />
        </>
      )}
      <MoveSourceSheet
        title={t('library.add.title')}
        isOpen={isAddMenuOpen}
        onClose={() => setIsAddMenuOpen(false)}
        shouldOpenSource={prepareNewMove}
        extraActions={[
          {
            label: t('packages.open'),
            description: t('packages.openHint'),
            icon: 'package-variant',
            onPress: openSharedFile,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  emptyLibrary: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
