import {useCallback, useEffect, useRef, useState} from 'react';
import type {PersistedStore} from '../../core/persistence/createPersistedStore';
import {openLibrary} from '../../core/persistence/openLibrary';
import {
  recoverLibrary,
  type RecoveryOptions,
} from '../../core/persistence/recoverLibrary';
import type {FailureReason} from '../../core/persistence/types';
import {useServices} from '../../services/ServicesContext';

export type LibraryProblem = Exclude<FailureReason, 'aborted'> | 'slow';

type LibraryState =
  | {status: 'loading'}
  | {status: 'blocked'; problem: LibraryProblem}
  | ({status: 'ready'} & PersistedStore);

interface LibraryControls {
  library: LibraryState;
  retryLoad(): Promise<void>;
  /** Rejects when the recovery fails. */
  recoverAndLoad(options: RecoveryOptions): Promise<void>;
}

const LOADING: LibraryState = {status: 'loading'};
const SLOW: LibraryState = {status: 'blocked', problem: 'slow'};

export function useLibrary(): LibraryControls {
  const services = useServices();
  const [library, setLibrary] = useState(LOADING);
  // Only the latest load may create a store, or two would write to one database.
  const loadController = useRef<AbortController>(null);

  const loadLibrary = useCallback(async () => {
    loadController.current?.abort();
    loadController.current = new AbortController();
    const {signal} = loadController.current;
    setLibrary(LOADING);

    const result = await openLibrary(services, {
      signal,
      onSlowChange(isSlow) {
        if (!signal.aborted) {
          setLibrary(isSlow ? SLOW : LOADING);
        }
      },
    });
    if (result.status === 'ready') {
      setLibrary(result);
    } else if (result.reason !== 'aborted') {
      setLibrary({status: 'blocked', problem: result.reason});
    }
  }, [services]);

  useEffect(() => {
    loadLibrary();
    return () => loadController.current?.abort();
  }, [loadLibrary]);

  async function recoverAndLoad(options: RecoveryOptions): Promise<void> {
    loadController.current?.abort();
    await recoverLibrary(services, options);
    await loadLibrary();
  }

  return {library, retryLoad: loadLibrary, recoverAndLoad};
}
