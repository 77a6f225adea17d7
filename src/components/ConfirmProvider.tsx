import uniqueId from 'lodash/uniqueId';
import without from 'lodash/without';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {ConfirmContext, type ConfirmOptions} from '../hooks/useConfirm';
import {ThemeContext} from '../hooks/usePalette';
import type {Theme} from '../utils/themes';
import {ConfirmDialog} from './ConfirmDialog';

interface ConfirmRequest {
  id: string;
  options: ConfirmOptions;
  theme: Theme;
  resolve(isConfirmed: boolean): void;
}

interface HostRegistry {
  dialog: ReactNode;
  topHostId?: string;
  setHostIds?: Dispatch<SetStateAction<string[]>>;
}

const HostContext = createContext<HostRegistry>({dialog: null});

/**
 * iOS presents a modal only from the topmost modal, so each open sheet mounts
 * a host and the most recently mounted host renders the dialog. The host of a
 * closing sheet `isSuspended`, which defers the dialog until that host unmounts.
 */
export function ConfirmHost({
  isSuspended = false,
}: {
  isSuspended?: boolean;
}): ReactNode {
  const hostId = useId();
  const {dialog, topHostId, setHostIds} = useContext(HostContext);
  useEffect(() => {
    setHostIds?.(ids => [...ids, hostId]);
    return () => setHostIds?.(ids => without(ids, hostId));
  }, [hostId, setHostIds]);
  return hostId === topHostId && !isSuspended ? dialog : null;
}

export function ConfirmProvider({children}: PropsWithChildren): ReactElement {
  const [queue, setQueue] = useState<ConfirmRequest[]>([]);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const requestConfirmation = useCallback(
    (options: ConfirmOptions, theme: Theme) =>
      new Promise<boolean>(resolve => {
        const newRequest = {id: uniqueId(), options, theme, resolve};
        setQueue(requests => [...requests, newRequest]);
      }),
    [],
  );

  const request = queue.at(0);
  const dialog = request && (
    <ThemeContext value={request.theme}>
      <ConfirmDialog
        key={request.id}
        {...request.options}
        onAnswer={isConfirmed => {
          setQueue(requests => without(requests, request));
          request.resolve(isConfirmed);
        }}
      />
    </ThemeContext>
  );

  return (
    <ConfirmContext value={requestConfirmation}>
      <HostContext value={{dialog, topHostId: hostIds.at(-1), setHostIds}}>
        {children}
        <ConfirmHost />
      </HostContext>
    </ConfirmContext>
  );
}
