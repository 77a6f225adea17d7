import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getMoveLink} from '../../domain/link/moveLink';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useServices} from '../../services/ServicesContext';
import {getMoveSource} from '../Player';
import {ClipVideo, type ClipVideoProps} from './ClipVideo';
import {StageCard} from './StageCard';

/** The scene's video, or a card when it cannot play in the app. */
export function SceneView(props: Omit<ClipVideoProps, 'uri'>): ReactElement {
  const {t} = useTranslation();
  const {files} = useServices();
  const isOnline = useIsOnline();
  const {move} = props.scene;
  const source = getMoveSource(move);
  const cardProps = {title: move.name, isCompact: props.isCompact};

  if (source.kind === 'silent') {
    const link = getMoveLink(move);
    return link ? (
      <StageCard
        {...cardProps}
        icon="link-variant"
        caption={t('timeline.stage.pageLink', {siteName: link.siteName})}
      />
    ) : (
      <StageCard
        {...cardProps}
        icon="video-off-outline"
        caption={t('timeline.stage.unplayable')}
      />
    );
  }
  if (source.kind === 'url' && !isOnline) {
    return (
      <StageCard
        {...cardProps}
        icon="wifi-off"
        caption={t('player.errors.offline.title')}
      />
    );
  }
  const uri = source.kind === 'file' ? files.getUri(source.path) : source.url;
  return <ClipVideo key={uri} {...props} uri={uri} />;
}
