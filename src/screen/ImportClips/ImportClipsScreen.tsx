import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function ImportClipsScreen(): ReactElement {
  return <ScreenFrame title="ImportClips" />;
}
