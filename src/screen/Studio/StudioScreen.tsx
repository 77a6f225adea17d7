import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function StudioScreen(): ReactElement {
  return <ScreenFrame title="Studio" />;
}
