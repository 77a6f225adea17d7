import noop from 'lodash/noop';
import round from 'lodash/round';
import {useEffect, useRef, useState} from 'react';
import {discardExport} from '../../core/document/exports';
import {
  exportPackage,
  type PackageFile,
} from '../../core/package/exportPackage';
import {
  PACKAGE_MIME_TYPE,
  type PackageContent,
} from '../../domain/package/format';
import {useAppDispatch} from '../../hooks/useStore';
import {useServices} from '../../services/ServicesContext';

type ExportState =
  | {status: 'exporting'; progress: number}
  | {status: 'ready'; file: PackageFile}
  | {status: 'failed'; error: unknown};

interface PackageExport {
  state: ExportState;
  retryExport(): void;
  shareFile(file: PackageFile): Promise<void>;
}

const INITIAL_STATE: ExportState = {status: 'exporting', progress: 0};

/** Starts on mount. Unmounting cancels, and deletes the file unless it was shared. */
export function usePackageExport(content: PackageContent): PackageExport {
  const {share, wakeLock} = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ExportState>(INITIAL_STATE);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const isSharedRef = useRef(false);

  useEffect(() => {
    const controller = new AbortController();
    let lastProgress = 0;
    const pendingFile = dispatch(
      exportPackage(content, {
        signal: controller.signal,
        onProgress(fraction) {
          if (round(fraction, 2) > lastProgress) {
            lastProgress = round(fraction, 2);
            setState({status: 'exporting', progress: lastProgress});
          }
        },
      }),
    ).finally(wakeLock.acquireWakeLock());
    pendingFile.then(
      file => setState({status: 'ready', file}),
      error => setState({status: 'failed', error}),
    );
    return () => {
      controller.abort();
      if (!isSharedRef.current) {
        pendingFile.then(({path}) => dispatch(discardExport(path)), noop);
      }
    };
  }, [attemptIndex, content, dispatch, wakeLock]);

  function retryExport(): void {
    setState(INITIAL_STATE);
    setAttemptIndex(attemptIndex + 1);
  }

  function shareFile({path}: PackageFile): Promise<void> {
    isSharedRef.current = true;
    return share.shareFile(path, PACKAGE_MIME_TYPE);
  }

  return {state, retryExport, shareFile};
}
