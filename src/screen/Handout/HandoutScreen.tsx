import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function HandoutScreen(): ReactElement {
  return <ScreenFrame title="Handout" />;
}
