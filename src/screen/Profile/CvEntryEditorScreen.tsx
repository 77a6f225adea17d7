import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function CvEntryEditorScreen(): ReactElement {
  return <ScreenFrame title="CvEntryEditor" />;
}
