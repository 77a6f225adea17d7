import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function CountEditorScreen(): ReactElement {
  return <ScreenFrame title="CountEditor" />;
}
