import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ScreenFrame} from '../../components';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useWakeLock} from '../../hooks/useWakeLock';
import {useServices} from '../../services/ServicesContext';
import type {RootStackParams, ScreenProps} from '../../utils/routes';
import {ExternalStage} from './ExternalStage';
import {StudioLayout} from './StudioLayout';
import {usePractice} from './usePractice';
import {useReference, type Reference} from './useReference';
import {useSetQueue, type SetQueue} from './useSetQueue';

interface StudioProps {
  params: RootStackParams['Studio'];
  reference: Reference;
  queue: SetQueue | null;
}

function Studio({params, reference, queue}: StudioProps): ReactElement {
  const {Presentation} = useServices().externalDisplay;
  const isFocused = useIsFocused();
  const practice = usePractice(params, reference, queue);
  useWakeLock();
  return (
    <>
      <StudioLayout practice={practice} />
      {isFocused && (
        <Presentation
          renderContent={size => (
            <ExternalStage practice={practice} displaySize={size} />
          )}
        />
      )}
    </>
  );
}

export function StudioScreen({
  route: {params},
}: ScreenProps<'Studio'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const queue = useSetQueue(
    params.refType === 'set' ? params.refId : undefined,
  );
  const reference = useReference(params, queue);

  return reference ? (
    <Studio
      key={params.refId}
      params={params}
      reference={reference}
      queue={queue}
    />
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
