import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ScreenFrame} from '../../components';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useWakeLock} from '../../hooks/useWakeLock';
import type {ScreenProps} from '../../utils/routes';
import {ControlPanel} from './ControlPanel';
import {CountPanel} from './CountPanel';
import {ReferenceView} from './ReferenceView';
import {StudioLayout} from './StudioLayout';
import {usePracticeControls, type StartingPoint} from './usePracticeControls';
import {useReference, type Reference} from './useReference';

interface StudioProps {
  reference: Reference;
  startingPoint: StartingPoint;
}

function Studio({reference, startingPoint}: StudioProps): ReactElement {
  const controls = usePracticeControls(reference, startingPoint);
  useWakeLock();
  return (
    <StudioLayout
      title={reference.name}
      subtitle={reference.setName}
      playback={controls.playback}
      picture={<ReferenceView reference={reference} controls={controls} />}
      renderCount={numeralSize => (
        <CountPanel
          numeralSize={numeralSize}
          reference={reference}
          controls={controls}
        />
      )}
      controlPanel={<ControlPanel reference={reference} controls={controls} />}
    />
  );
}

export function StudioScreen({
  route: {params},
}: ScreenProps<'Studio'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const reference = useReference(params.refType, params.refId);

  return reference ? (
    <Studio key={params.refId} reference={reference} startingPoint={params} />
  ) : (
    <ScreenFrame title={t('studio.title')} onBack={navigation.goBack}>
      <EmptyState
        icon="playlist-remove"
        title={t('studio.nothingToPlay.title')}
        message={t(`studio.nothingToPlay.${params.refType}`)}
      />
    </ScreenFrame>
  );
}
