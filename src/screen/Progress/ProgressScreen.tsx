import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function ProgressScreen(): ReactElement {
  return <ScreenFrame title="Progress" />;
}
