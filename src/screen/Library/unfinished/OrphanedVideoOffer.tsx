import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, Button, Sheet} from '../../../components';
import {startBeatDetection} from '../../../core/beat';
import {describeMediaError} from '../../../core/media/describeMediaError';
import {createMoveDraft, readVideoSource} from '../../../core/move';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useConfirm} from '../../../hooks/useConfirm';
import {usePlan} from '../../../hooks/usePlan';
import {useAppDispatch} from '../../../hooks/useStore';
import {showToast} from '../../../utils/toast';
import {MediaPlayer, usePlayback} from '../../../widgets/Player';
import {LoopingPlayer} from '../LoopingPlayer';
import {useOrphanedVideos} from './useOrphanedVideos';

function OrphanedVideoPlayer({path}: {path: string}): ReactElement {
  const playback = usePlayback({
    source: {kind: 'file', path, requiresPicture: true},
  });
  return (
    <LoopingPlayer playback={playback}>
      <MediaPlayer playback={playback} style={styles.picture} />
    </LoopingPlayer>
  );
}

export function OrphanedVideoOffer(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const {requireQuota} = usePlan();
  const {videoPaths, deleteVideo} = useOrphanedVideos();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isCreatingDraft, setIsCreatingDraft] = useState(false);
  const isKeepRequestedRef = useRef(false);
  const [videoPath] = videoPaths;

  async function openVideoAsDraft(): Promise<void> {
    setIsCreatingDraft(true);
    try {
      const source = await dispatch(readVideoSource(videoPath));
      const moveId = dispatch(createMoveDraft(source));
      dispatch(startBeatDetection({ownerType: 'moveDraft', ownerId: moveId}));
      navigation.navigate('MoveEditor', {moveId});
    } catch (error) {
      showToast('error', describeMediaError(error, t));
    } finally {
      setIsCreatingDraft(false);
    }
  }

  function handleKeep(): void {
    isKeepRequestedRef.current = true;
    setIsSheetOpen(false);
  }

  function handleDismissed(): void {
    if (isKeepRequestedRef.current && requireQuota('moves') > 0) {
      openVideoAsDraft();
    }
    isKeepRequestedRef.current = false;
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('library.orphans.deleteTitle'),
      message: t('library.orphans.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsSheetOpen(false);
      deleteVideo(videoPath);
    }
  }

  if (!videoPath) {
    return null;
  }
  return (
    <>
      <Banner
        icon="movie-open-check-outline"
        title={t('library.orphans.summary', {count: videoPaths.length})}
        message={t('library.orphans.summaryHint')}>
        <Button
          isCompact
          variant="secondary"
          label={t('library.orphans.review')}
          isBusy={isCreatingDraft}
          onPress={() => setIsSheetOpen(true)}
        />
      </Banner>
      <Sheet
        title={t('library.orphans.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onDismissed={handleDismissed}
        footer={
          <>
            <Button label={t('library.orphans.keep')} onPress={handleKeep} />
            <Button
              variant="plainDanger"
              label={t('library.orphans.delete')}
              onPress={confirmDelete}
            />
          </>
        }>
        <OrphanedVideoPlayer path={videoPath} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({picture: {minHeight: 260}});
