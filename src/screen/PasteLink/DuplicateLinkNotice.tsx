import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button} from '../../components';
import {findMoveWithLink} from '../../domain/link/moveLink';
import type {VideoLink} from '../../domain/link/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';

interface DuplicateLinkNoticeProps {
  link: VideoLink;
  /** The move whose link is being replaced. */
  excludedMoveId?: string;
}

export function DuplicateLinkNotice({
  link,
  excludedMoveId,
}: DuplicateLinkNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const movesById = useAppSelector(state => state.moves);
  const savedMove = useMemo(() => {
    const otherMoves = Object.values(movesById).filter(
      move => move.id !== excludedMoveId,
    );
    return findMoveWithLink(otherMoves, link);
  }, [excludedMoveId, link, movesById]);

  function openMove(moveId: string): void {
    navigation.popTo('Tabs', {
      screen: 'LibraryTab',
      params: {screen: 'Move', params: {moveId}, initial: false},
    });
  }

  if (!savedMove) {
    return null;
  }
  return (
    <Banner
      type="warning"
      icon="content-duplicate"
      title={t('link.duplicate.title')}
      message={t('link.duplicate.message', {name: savedMove.name})}>
      <Button
        isCompact
        variant="secondary"
        label={t('link.duplicate.open')}
        onPress={() => openMove(savedMove.id)}
      />
    </Banner>
  );
}
