import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function LibraryScreen(): ReactElement {
  return <ScreenFrame title="Library" />;
}
