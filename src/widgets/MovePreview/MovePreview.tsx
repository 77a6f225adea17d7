import {useEffect, type ComponentProps, type ReactElement} from 'react';
import {markPageLink} from '../../core/move/markPageLink';
import {getMoveLink} from '../../domain/link/moveLink';
import type {Move} from '../../domain/move/types';
import {useAppDispatch} from '../../hooks/useStore';
import {MediaPlayer} from '../Player';
import {PageLinkPoster} from './PageLinkPoster';

interface MovePreviewProps extends ComponentProps<typeof MediaPlayer> {
  move: Pick<Move, 'id' | 'coverPath' | 'linkUrl' | 'isPageLink'>;
}

/** The player for a file or a direct link, and a poster for a page. */
export function MovePreview({
  move,
  ...playerProps
}: MovePreviewProps): ReactElement {
  const dispatch = useAppDispatch();
  const {error, source, transport} = playerProps.playback;
  const link = getMoveLink(move);

  useEffect(() => {
    // For one render after a source change, `error` describes the previous source.
    if (source.kind === 'url' && transport.state.error === 'notMedia') {
      dispatch(markPageLink(source.url));
    }
  }, [dispatch, error, source, transport]);

  return link && (link.kind === 'page' || error === 'notMedia') ? (
    <PageLinkPoster move={move} link={link} style={playerProps.style} />
  ) : (
    <MediaPlayer {...playerProps} />
  );
}
