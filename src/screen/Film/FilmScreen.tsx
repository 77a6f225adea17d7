import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ScreenFrame, Spinner} from '../../components';
import {startBeatDetection} from '../../core/beat';
import {discardMoveDraft} from '../../core/move';
import {attachTake, isPrematureEnd, type Take} from '../../core/move/takes';
import {updateSettings} from '../../core/slices/settings.slice';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePermission} from '../../hooks/usePermission';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useWakeLock} from '../../hooks/useWakeLock';
import {useServices} from '../../services/ServicesContext';
import type {ScreenProps} from '../../utils/routes';
import {TakeReview} from './TakeReview';
import {Viewfinder} from './Viewfinder';

export function FilmScreen({route}: ScreenProps<'Film'>): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const cameraStatus = usePermission('camera');
  const microphoneStatus = usePermission(
    'microphone',
    cameraStatus === 'granted',
  );
  const options = useAppSelector(state => state.settings.cameraOptions);
  const [lastTake, setLastTake] = useState<Take>();
  const [isReviewing, setIsReviewing] = useState(false);
  const takeDraft = useAppSelector(
    state => lastTake && state.moveDrafts[lastTake.draftId],
  );
  useWakeLock();

  // "Retake" deletes nothing: only a complete take replaces the last one.
  function reviewTake(take: Take): void {
    if (lastTake && !isPrematureEnd(take.endReason)) {
      dispatch(discardMoveDraft(lastTake.draftId));
    }
    setLastTake(take);
    setIsReviewing(true);
  }

  function keepTake(take: Take): void {
    const targetDraftId = route.params?.draftId;
    if (targetDraftId) {
      dispatch(attachTake(take, targetDraftId));
    }
    const moveId = targetDraftId ?? take.draftId;
    dispatch(startBeatDetection({ownerType: 'moveDraft', ownerId: moveId}));
    navigation.popTo('MoveEditor', {moveId});
  }

  if (isReviewing && lastTake && takeDraft) {
    return (
      <TakeReview
        draft={takeDraft}
        endReason={lastTake.endReason}
        onRetake={() => setIsReviewing(false)}
        onKeep={() => keepTake(lastTake)}
      />
    );
  }
  if (
    !isReviewing &&
    cameraStatus === 'granted' &&
    microphoneStatus !== 'undetermined'
  ) {
    return (
      <Viewfinder
        hasAudio={microphoneStatus === 'granted'}
        options={options}
        onOptionsChange={cameraOptions =>
          dispatch(updateSettings({cameraOptions}))
        }
        onTake={reviewTake}
        onShowLastTake={takeDraft && (() => setIsReviewing(true))}
      />
    );
  }
  return (
    <ScreenFrame title={t('film.title')} onBack={navigation.goBack}>
      {cameraStatus === 'denied' ? (
        <EmptyState
          icon="camera-off-outline"
          title={t('film.cameraDenied.title')}
          message={t('film.cameraDenied.message')}>
          <Button
            label={t('common.openSettings')}
            onPress={() => permissions.openSettings()}
          />
        </EmptyState>
      ) : (
        <Spinner />
      )}
    </ScreenFrame>
  );
}
