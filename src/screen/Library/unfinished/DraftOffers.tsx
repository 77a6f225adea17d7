import {createSelector} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import orderBy from 'lodash/orderBy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, IconButton, ListRow} from '../../../components';
import {discardMoveDraft} from '../../../core/move';
import type {RootState} from '../../../core/rootReducer';
import type {MoveDraft} from '../../../domain/move/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useConfirm} from '../../../hooks/useConfirm';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {SPACING} from '../../../utils/sizes';
import {MoveThumbnail} from '../../../widgets/MoveCover';

const COLLAPSED_DRAFT_COUNT = 2;

const selectUnfinishedDrafts = createSelector(
  [(state: RootState) => state.moveDrafts, (state: RootState) => state.moves],
  (drafts, moves) =>
    orderBy(
      Object.values(drafts).filter(draft => !isEqual(draft, moves[draft.id])),
      draft => draft.updatedAt,
      'desc',
    ),
);

function DraftRow({draft}: {draft: MoveDraft}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const draftType = useAppSelector(state =>
    draft.id in state.moves ? 'edited' : 'new',
  );
  const name = draft.name.trim() || t('library.drafts.untitled');

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`library.drafts.${draftType}.discardTitle`, {name}),
      message: t(`library.drafts.${draftType}.discardMessage`),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(discardMoveDraft(draft.id));
    }
  }

  return (
    <View style={styles.row}>
      <ListRow
        title={name}
        subtitle={t(`library.drafts.${draftType}.status`)}
        leading={<MoveThumbnail move={draft} />}
        onPress={() => navigation.navigate('MoveEditor', {moveId: draft.id})}
        style={styles.draft}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('library.drafts.discard', {name})}
        onPress={confirmDiscard}
      />
    </View>
  );
}

export function DraftOffers(): ReactElement | null {
  const {t} = useTranslation();
  const drafts = useAppSelector(selectUnfinishedDrafts);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDrafts = isExpanded
    ? drafts
    : drafts.slice(0, COLLAPSED_DRAFT_COUNT);

  if (drafts.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {visibleDrafts.map(draft => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
      {drafts.length > visibleDrafts.length && (
        <Button
          isCompact
          variant="plain"
          label={t('library.drafts.showAll', {draftCount: drafts.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  draft: {flex: 1},
});
