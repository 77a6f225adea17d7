import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components';
import type {VideoLink} from '../../domain/link/types';
import {RADIUS, SPACING} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';
import {MovePreview} from '../../widgets/MovePreview';
import {PlayButton, type Playback} from '../../widgets/Player';

/** Keeps the player from requesting each partial URL while the dancer types. */
const LOAD_DEBOUNCE_MS = 500;

const OUTCOME_APPEARANCE = {
  checking: {type: 'info', icon: 'timer-sand'},
  media: {type: 'success', icon: 'play-circle'},
  app: {type: 'info', icon: 'open-in-new'},
  browser: {type: 'info', icon: 'web'},
  offline: {type: 'info', icon: 'wifi-off'},
  failed: {type: 'warning', icon: 'alert'},
} as const;

interface LinkPreviewProps {
  link: VideoLink;
  playback: Playback;
}

function getLinkOutcome(
  link: VideoLink,
  {status, error}: Playback,
): keyof typeof OUTCOME_APPEARANCE {
  if (link.kind === 'page' || error === 'notMedia') {
    return link.provider ? 'app' : 'browser';
  }
  if (error) {
    return error === 'offline' ? 'offline' : 'failed';
  }
  return link.kind === 'media' || status === 'ready' ? 'media' : 'checking';
}

export function LinkPreview({link, playback}: LinkPreviewProps): ReactElement {
  const {t} = useTranslation();
  const [debouncedUrl, setDebouncedUrl] = useState<string>();
  const outcome = getLinkOutcome(link, playback);
  const {status, range, setLoop, play} = playback;
  const canPlay = outcome === 'media' && status === 'ready';

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedUrl(link.url), LOAD_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [link.url]);

  useEffect(() => {
    if (canPlay) {
      setLoop(range);
      play();
    }
  }, [canPlay, play, range, setLoop]);

  return (
    <>
      <Banner
        {...OUTCOME_APPEARANCE[outcome]}
        title={t(`link.outcome.${outcome}.title`, {siteName: link.siteName})}
        message={t(`link.outcome.${outcome}.message`)}
      />
      <View style={styles.frame}>
        {(link.kind === 'page' || link.url === debouncedUrl) && (
          <MovePreview
            move={{id: link.url, linkUrl: link.url}}
            playback={playback}
            isMuted
            style={styles.picture}
          />
        )}
        {canPlay && (
          <View style={styles.playButton}>
            <PlayButton playback={playback} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 240,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.header,
  },
  picture: {flexGrow: 1},
  playButton: {position: 'absolute', right: SPACING.md, bottom: SPACING.md},
});
