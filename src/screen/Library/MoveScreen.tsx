import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function MoveScreen(): ReactElement {
  return <ScreenFrame title="Move" />;
}
