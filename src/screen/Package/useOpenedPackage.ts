import noop from 'lodash/noop';
import {useEffect, useRef, useState} from 'react';
import {
  closePackage,
  openPackage,
  type OpenedPackage,
} from '../../core/package/openPackage';
import {useAppDispatch} from '../../hooks/useStore';
import {useServices} from '../../services/ServicesContext';

type OpenState =
  | {status: 'empty'}
  | {status: 'opening'; progress?: number}
  | {status: 'opened'; openedPackage: OpenedPackage}
  | {status: 'refused'; error: unknown};

interface PackageSource {
  uri: string;
  sizeBytes?: number | null;
  releaseFile(uri: string): Promise<void>;
}

interface PackageOpener {
  state: OpenState;
  pickFile(): Promise<void>;
  refuseFile(error: unknown): void;
}

/** Opens the incoming or picked file, and keeps it in staging while mounted. */
export function useOpenedPackage(incomingUri?: string): PackageOpener {
  const {incomingFiles, mediaPicker} = useServices();
  const dispatch = useAppDispatch();
  const [source, setSource] = useState<PackageSource | null>(
    incomingUri
      ? {uri: incomingUri, releaseFile: incomingFiles.releaseFile}
      : null,
  );
  const [state, setState] = useState<OpenState>({
    status: source ? 'opening' : 'empty',
  });
  const isPickingRef = useRef(false);

  useEffect(() => {
    if (!source) {
      return;
    }
    const {uri, sizeBytes, releaseFile} = source;
    const controller = new AbortController();
    const pendingPackage = dispatch(
      openPackage({
        uri,
        sizeBytes,
        signal: controller.signal,
        onProgress: progress => setState({status: 'opening', progress}),
      }),
    ).finally(() => releaseFile(uri));
    pendingPackage.then(
      openedPackage => setState({status: 'opened', openedPackage}),
      error => setState({status: 'refused', error}),
    );
    return () => {
      controller.abort();
      pendingPackage.then(opened => dispatch(closePackage(opened)), noop);
    };
  }, [dispatch, source]);

  function refuseFile(error: unknown): void {
    setSource(null);
    setState({status: 'refused', error});
  }

  async function pickFile(): Promise<void> {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    const file = await mediaPicker.pickDocument('package').catch(refuseFile);
    isPickingRef.current = false;
    if (file) {
      setState({status: 'opening'});
      setSource({...file, releaseFile: mediaPicker.releaseFile});
    }
  }

  return {state, pickFile, refuseFile};
}
