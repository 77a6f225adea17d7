import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {IncomingFileContext} from '../hooks/useIncomingPackages';
import {useServices} from '../services/ServicesContext';

/** Queues files from other apps, which can arrive before the navigator mounts. */
export function IncomingFileProvider({
  children,
}: PropsWithChildren): ReactElement {
  const {incomingFiles} = useServices();
  const [uris, setUris] = useState<string[]>([]);

  useEffect(
    () =>
      incomingFiles.subscribeToFiles(uri =>
        setUris(queuedUris => [...queuedUris, uri]),
      ),
    [incomingFiles],
  );

  const queue = useMemo(
    () => ({
      uris,
      dequeueUri: () => setUris(queuedUris => queuedUris.slice(1)),
    }),
    [uris],
  );
  return <IncomingFileContext value={queue}>{children}</IncomingFileContext>;
}
