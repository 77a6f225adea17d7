import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow, ProBadge} from '../../../components';
import {cutAnotherMove} from '../../../core/move';
import {refreshAutomaticCover} from '../../../core/move/draftCover';
import {getMoveLink} from '../../../domain/link/moveLink';
import type {Move} from '../../../domain/move/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDeleteMove} from '../../../hooks/useDeleteMove';
import {usePlan} from '../../../hooks/usePlan';
import {useShareAction} from '../../../hooks/useShareAction';
import {useAppDispatch} from '../../../hooks/useStore';
import {useOpenLink} from '../../../widgets/MovePreview';
import {MoveSourceSheet} from '../../../widgets/MoveSourceSheet';

export function MoveActions({move}: {move: Move}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {requireQuota} = usePlan();
  const deleteMove = useDeleteMove();
  const openLink = useOpenLink();
  const shareAction = useShareAction('move', move.id);
  const [isAttachMenuOpen, setIsAttachMenuOpen] = useState(false);
  const link = getMoveLink(move);

  function startAnotherCut(): void {
    // The focus check ignores a second tap during the transition.
    if (navigation.isFocused() && requireQuota('moves') > 0) {
      const moveId = dispatch(cutAnotherMove(move.id));
      dispatch(refreshAutomaticCover(moveId));
      navigation.navigate('MoveEditor', {moveId});
    }
  }

  return (
    <>
      <Card>
        {move.videoPath ? (
          <ListRow
            icon="content-cut"
            title={t('library.move.cutAnother')}
            subtitle={t('library.move.cutAnotherHint')}
            onPress={startAnotherCut}
          />
        ) : (
          <ListRow
            icon="paperclip"
            title={t('library.move.attachClip')}
            subtitle={t('library.move.attachClipHint')}
            onPress={() => setIsAttachMenuOpen(true)}
          />
        )}
        {link && link.kind !== 'page' && (
          <ListRow
            icon="open-in-new"
            title={t('link.openInBrowser')}
            subtitle={link.siteName}
            onPress={() => openLink(link)}
          />
        )}
        <ListRow
          icon={shareAction.icon}
          title={shareAction.label}
          subtitle={shareAction.description}
          trailing={shareAction.isLocked ? <ProBadge /> : undefined}
          onPress={shareAction.onPress}
        />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t('library.move.delete')}
          onPress={() => deleteMove(move)}
        />
      </Card>
      <MoveSourceSheet
        title={t('library.move.attachClip')}
        isOpen={isAttachMenuOpen}
        onClose={() => setIsAttachMenuOpen(false)}
        draftId={move.id}
        isLinkOffered={false}
      />
    </>
  );
}
