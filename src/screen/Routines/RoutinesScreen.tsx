import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function RoutinesScreen(): ReactElement {
  return <ScreenFrame title="Routines" />;
}
