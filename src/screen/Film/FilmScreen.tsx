import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function FilmScreen(): ReactElement {
  return <ScreenFrame title="Film" />;
}
