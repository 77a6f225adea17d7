import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Provider} from 'react-redux';
import {Spinner} from '../../components';
import {openLibrary, type OpenResult} from '../../core/persistence/openLibrary';
import {useServices} from '../../services/ServicesContext';

export function LibraryGate({children}: PropsWithChildren): ReactElement {
  const services = useServices();
  const [result, setResult] = useState<OpenResult>();
  useEffect(() => {
    openLibrary(services).then(setResult);
  }, [services]);
  return result?.status === 'ready' ? (
    <Provider store={result.store}>{children}</Provider>
  ) : (
    <Spinner />
  );
}
