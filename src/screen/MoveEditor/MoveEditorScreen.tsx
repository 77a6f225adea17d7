import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ScreenFrame} from '../../components';
import {closeMoveDraft, openMoveDraft} from '../../core/move';
import type {Move, MoveDraft} from '../../domain/move/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../utils/routes';
import {DraftEditor} from './DraftEditor';

export function MoveEditorScreen({
  route,
}: ScreenProps<'MoveEditor'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {moveId} = route.params;
  const savedMove: Move | undefined = useAppSelector(
    state => state.moves[moveId],
  );
  const draft: MoveDraft | undefined =
    useAppSelector(state => state.moveDrafts[moveId]) ?? savedMove;

  useEffect(() => {
    dispatch(openMoveDraft(moveId));
    return () => dispatch(closeMoveDraft(moveId));
  }, [dispatch, moveId]);

  return draft ? (
    <DraftEditor key={moveId} draft={draft} savedMove={savedMove} />
  ) : (
    <ScreenFrame title={t('moveEditor.editTitle')} onBack={navigation.goBack}>
      <EmptyState
        icon="movie-open-off-outline"
        title={t('moveEditor.missing.title')}
        message={t('moveEditor.missing.message')}
      />
    </ScreenFrame>
  );
}
