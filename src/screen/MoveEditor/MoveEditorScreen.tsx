import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function MoveEditorScreen(): ReactElement {
  return <ScreenFrame title="MoveEditor" />;
}
