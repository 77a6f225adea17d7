import {useEffect, useState, type RefObject} from 'react';
import type {VideoRef} from 'react-native-video';
import type {Transport} from '../../domain/clock/Transport';
import {getSyncCorrection} from '../../domain/routine/clipSync';
import {
  getSourcePositionMs,
  type ClipSegment,
} from '../../domain/routine/fitClip';

const SYNC_INTERVAL_MS = 80;
/** A slow decoder would never finish a seek that is repeated sooner. */
const SEEK_RETRY_MS = 1000;
/** A seek aims this far ahead of a running clock, which moves on meanwhile. */
const SEEK_LEAD_MS = 100;

interface ClipSyncOptions {
  videoRef: RefObject<VideoRef | null>;
  transport: Transport;
  segment: ClipSegment;
  isLoaded: boolean;
  isPlaying: boolean;
  /** Parks a preloaded player at this routine position. */
  entryMs: number | undefined;
}

/** Holds a clip's player to the clock, and returns the factor for its rate. */
export function useClipSync({
  videoRef,
  transport,
  segment,
  isLoaded,
  isPlaying,
  entryMs,
}: ClipSyncOptions): number {
  const [rateFactor, setRateFactor] = useState(1);

  useEffect(() => {
    if (!isLoaded || isPlaying) {
      return undefined;
    }
    let lastTargetMs: number | undefined;
    function seekToClock(): void {
      const targetMs = getSourcePositionMs(
        segment,
        entryMs ?? transport.getPositionMs(),
      );
      if (targetMs !== lastTargetMs) {
        lastTargetMs = targetMs;
        videoRef.current?.seek(targetMs / 1000);
      }
    }
    setRateFactor(1);
    seekToClock();
    return transport.subscribe(seekToClock);
  }, [entryMs, isLoaded, isPlaying, segment, transport, videoRef]);

  useEffect(() => {
    if (!isLoaded || !isPlaying) {
      return undefined;
    }
    let isCancelled = false;
    let lastSeek = {timeMs: -Infinity, revision: transport.clock.revision};

    async function correctDrift(): Promise<void> {
      // The call rejects when the native view has been released.
      const actualSeconds = await videoRef.current
        ?.getCurrentPosition()
        .catch(() => undefined);
      const positionMs = transport.getPositionMs();
      const isInSegment =
        positionMs >= segment.startMs && positionMs < segment.endMs;
      if (isCancelled || actualSeconds === undefined || !isInSegment) {
        return;
      }
      const targetMs = getSourcePositionMs(segment, positionMs);
      const sourceRate = segment.rate * transport.state.rate;
      const lagMs = (targetMs - actualSeconds * 1000) / sourceRate;
      const correction = getSyncCorrection(lagMs);
      const {revision, state} = transport.clock;
      const isSeekPending =
        revision === lastSeek.revision &&
        Date.now() - lastSeek.timeMs < SEEK_RETRY_MS;
      setRateFactor(correction.rateFactor);
      if (correction.shouldSeek && !isSeekPending) {
        lastSeek = {timeMs: Date.now(), revision};
        const leadMs = state.phase === 'running' ? SEEK_LEAD_MS : 0;
        videoRef.current?.seek((targetMs + leadMs * sourceRate) / 1000);
        // A player that has reached the end of its file has paused itself.
        videoRef.current?.resume();
      }
    }

    let handledRevision = transport.clock.revision;
    const unsubscribe = transport.subscribe(() => {
      if (transport.clock.revision !== handledRevision) {
        handledRevision = transport.clock.revision;
        correctDrift();
      }
    });
    const timer = setInterval(correctDrift, SYNC_INTERVAL_MS);
    correctDrift();
    return () => {
      isCancelled = true;
      unsubscribe();
      clearInterval(timer);
    };
  }, [isLoaded, isPlaying, segment, transport, videoRef]);

  return rateFactor;
}
