import {useEffect, useEffectEvent, useRef} from 'react';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import type {Playback} from '../../widgets/Player';
import {advanceQueue, type SetQueue} from './useSetQueue';

/** How long a playing set displays an item's error before it skips the item. */
const ERROR_DISPLAY_MS = 3000;

/** Starts each selected item of `queue`, and skips those that cannot play. */
export function useSetPlayback(
  queue: SetQueue | null,
  {source, status, isPlaying, play, pause, seekTo, setLoop}: Playback,
): void {
  const isVisible = useIsScreenVisible();
  const selection = queue?.selection;
  const hasFailed = status === 'error';
  // Unlike `isPlaying`, this stays true when an error pauses the player.
  const isSetRunningRef = useRef(false);

  useEffect(() => {
    if (!hasFailed || !isVisible) {
      isSetRunningRef.current = isPlaying;
    }
  }, [hasFailed, isPlaying, isVisible]);

  // Consecutive items may share a file, which the player does not reopen.
  const startItem = useEffectEvent((shouldPlay: boolean) => {
    pause();
    setLoop(null);
    seekTo(0);
    isSetRunningRef.current = shouldPlay && isVisible;
    if (isSetRunningRef.current) {
      play();
    }
  });
  // `source` also changes when a link turns out to be a web page.
  useEffect(() => {
    if (selection) {
      startItem(selection.shouldPlay);
    }
  }, [selection, source]);

  const skipItem = useEffectEvent(() => queue && advanceQueue(queue));
  useEffect(() => {
    if (selection && hasFailed && isVisible && isSetRunningRef.current) {
      const timer = setTimeout(() => skipItem(), ERROR_DISPLAY_MS);
      return () => clearTimeout(timer);
    }
  }, [hasFailed, isVisible, selection]);
}
