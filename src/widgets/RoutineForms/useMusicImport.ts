import type {TFunction} from 'i18next';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  discardMedia,
  ImportCancelledError,
  retainMedia,
} from '../../core/media';
import {describeMediaError} from '../../core/media/describeMediaError';
import {
  pickAndImportMusic,
  VideoAsMusicError,
} from '../../core/routine/importMusic';
import {UnusableMediaError} from '../../domain/media/mediaProblem';
import type {RoutineMusic} from '../../domain/routine/createRoutine';
import {useAppDispatch} from '../../hooks/useStore';

export interface MusicImport {
  isBusy: boolean;
  /** From 0 to 1. Undefined until copying starts. */
  progress?: number;
  /**
   * Resolves to null after a cancellation or failure. The file is kept until the
   * caller unmounts, and is then deleted unless a record refers to it.
   */
  importMusic(): Promise<RoutineMusic | null>;
  cancelImport(): void;
}

function describeMusicError(error: unknown, t: TFunction): string {
  if (error instanceof VideoAsMusicError) {
    return t('routines.music.problem.video');
  }
  if (error instanceof UnusableMediaError && error.problem === 'notMedia') {
    return t('routines.music.problem.notAudio');
  }
  if (error instanceof UnusableMediaError && error.formatName) {
    return t('routines.music.problem.unsupportedFormat', {
      formatName: error.formatName,
    });
  }
  return describeMediaError(error, t);
}

export function useMusicImport(
  onError: (message: string) => void,
): MusicImport {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<
    Pick<MusicImport, 'isBusy' | 'progress'>
  >({isBusy: false});
  const controllerRef = useRef<AbortController | null>(null);
  const [releaseFunctions] = useState<(() => void)[]>([]);

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      releaseFunctions.forEach(releaseMedia => releaseMedia());
    },
    [releaseFunctions],
  );

  async function importMusic(): Promise<RoutineMusic | null> {
    if (controllerRef.current) {
      return null;
    }
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setStatus({isBusy: true});
    try {
      const music = await dispatch(
        pickAndImportMusic({
          signal,
          onProgress: progress => setStatus({isBusy: true, progress}),
        }),
      );
      const paths = music ? [music.musicPath] : [];
      if (signal.aborted) {
        await dispatch(discardMedia(paths));
        return null;
      }
      releaseFunctions.push(dispatch(retainMedia(paths)));
      return music;
    } catch (error) {
      if (!(error instanceof ImportCancelledError)) {
        onError(describeMusicError(error, t));
      }
      return null;
    } finally {
      controllerRef.current = null;
      setStatus({isBusy: false});
    }
  }

  return {
    ...status,
    importMusic,
    cancelImport: () => controllerRef.current?.abort(),
  };
}
