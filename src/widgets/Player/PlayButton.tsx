import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components';
import type {Playback} from './usePlayback';

interface PlayButtonProps {
  playback: Playback;
  size?: number;
}

export function PlayButton({
  playback: {isPlaying, status, play, pause},
  size,
}: PlayButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <IconButton
      variant="primary"
      size={size}
      icon={isPlaying ? 'pause' : 'play'}
      label={t(isPlaying ? 'common.pause' : 'common.play')}
      disabled={status === 'error'}
      onPress={isPlaying ? pause : play}
    />
  );
}
