import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function ReferencePickerScreen(): ReactElement {
  return <ScreenFrame title="ReferencePicker" />;
}
