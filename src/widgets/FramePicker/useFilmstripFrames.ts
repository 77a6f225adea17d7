import noop from 'lodash/noop';
import {useEffect, useState} from 'react';
import {stageFrame} from '../../core/media/frames';
import {useAppDispatch} from '../../hooks/useStore';
import {useServices} from '../../services/ServicesContext';
import type {TimeRange} from '../Player';

export const FRAME_COUNT = 8;
const FRAME_EDGE_PX = 240;

/** The paths of evenly spaced frames, as they arrive. They are deleted on unmount. */
export function useFilmstripFrames(
  videoPath: string,
  {startMs, endMs}: TimeRange,
): string[] {
  const dispatch = useAppDispatch();
  const {files} = useServices();
  const [framePaths, setFramePaths] = useState<string[]>([]);

  useEffect(() => {
    const stagedPaths: string[] = [];
    let isCurrent = Number.isFinite(endMs);

    async function extractFrames(): Promise<void> {
      for (let index = 0; index < FRAME_COUNT && isCurrent; index += 1) {
        const atMs =
          startMs + ((index + 0.5) / FRAME_COUNT) * (endMs - startMs);
        stagedPaths.push(
          await dispatch(
            stageFrame({videoPath, atMs, maxEdgePx: FRAME_EDGE_PX}),
          ),
        );
        if (isCurrent) {
          setFramePaths([...stagedPaths]);
        }
      }
    }

    // The strip still scrubs without pictures, and the player explains a bad file.
    const extraction = extractFrames().catch(noop);
    return () => {
      isCurrent = false;
      setFramePaths([]);
      extraction
        .then(() =>
          Promise.all(stagedPaths.map(path => files.deletePath(path))),
        )
        .catch(noop);
    };
  }, [dispatch, endMs, files, startMs, videoPath]);

  return framePaths;
}
