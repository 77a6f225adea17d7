import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function SetEditorScreen(): ReactElement {
  return <ScreenFrame title="SetEditor" />;
}
