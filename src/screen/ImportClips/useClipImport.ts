import {useEffect, useRef, useState} from 'react';
import {startBeatDetection} from '../../core/beat';
import {importClips, type ClipState} from '../../core/move/importClips';
import {usePlan} from '../../hooks/usePlan';
import {useAppDispatch} from '../../hooks/useStore';
import type {PickedVideo, VideoLocation} from '../../services/mediaPicker';
import {useServices} from '../../services/ServicesContext';

export type ImportPhase = 'idle' | 'picking' | 'pickerFailed' | 'importing';

export interface Clip {
  fileName: string;
  state: ClipState;
}

interface ClipImportOptions {
  /** The draft whose source is replaced. It allows one clip and needs no quota. */
  draftId?: string;
  onSingleClipImported(draftId: string): void;
}

interface ClipImport {
  phase: ImportPhase;
  clips: Clip[];
  pickClips(location: VideoLocation): Promise<void>;
  cancelImport(): void;
}

export function useClipImport({
  draftId,
  onSingleClipImported,
}: ClipImportOptions): ClipImport {
  const dispatch = useAppDispatch();
  const {mediaPicker} = useServices();
  const {requireQuota} = usePlan();
  const [phase, setPhase] = useState<ImportPhase>('idle');
  const [clips, setClips] = useState<Clip[]>([]);
  /** The run that the screen shows. Null between runs. */
  const runRef = useRef<AbortController>(null);

  useEffect(() => () => runRef.current?.abort(), []);

  function endRun(run: AbortController, nextPhase: ImportPhase): void {
    if (runRef.current === run) {
      runRef.current = null;
      setPhase(nextPhase);
    }
  }

  // An abandoned run still comes through here, to release the picker's copies.
  async function importVideos(
    run: AbortController,
    videos: PickedVideo[],
    maxCount: number,
  ): Promise<void> {
    const {signal} = run;
    if (!signal.aborted) {
      setPhase('importing');
      setClips(
        videos.map(({name}) => ({fileName: name, state: {status: 'waiting'}})),
      );
    }
    function onStateChange(index: number, state: ClipState): void {
      if (runRef.current === run) {
        setClips(current =>
          current.map((clip, clipIndex) =>
            clipIndex === index ? {...clip, state} : clip,
          ),
        );
      }
    }
    const draftIds = await dispatch(
      importClips(videos, {maxCount, draftId, signal, onStateChange}),
    );
    for (const ownerId of draftIds) {
      dispatch(startBeatDetection({ownerType: 'moveDraft', ownerId}));
    }
    if (videos.length === 1 && draftIds.length === 1 && !signal.aborted) {
      onSingleClipImported(draftIds[0]);
    } else {
      endRun(run, 'idle');
    }
  }

  async function pickClips(location: VideoLocation): Promise<void> {
    if (runRef.current) {
      return;
    }
    const maxCount = draftId ? 1 : requireQuota('moves');
    if (maxCount === 0) {
      return;
    }
    const run = new AbortController();
    runRef.current = run;
    setPhase('picking');
    setClips([]);
    await mediaPicker.pickVideos(location, maxCount).then(
      videos => importVideos(run, videos, maxCount),
      () => endRun(run, 'pickerFailed'),
    );
  }

  function cancelImport(): void {
    const run = runRef.current;
    run?.abort();
    // A picker cannot be stopped, so the screen stops waiting for it.
    if (run && phase === 'picking') {
      endRun(run, 'idle');
    }
  }

  return {phase, clips, pickClips, cancelImport};
}
