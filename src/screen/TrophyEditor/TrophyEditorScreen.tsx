import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function TrophyEditorScreen(): ReactElement {
  return <ScreenFrame title="TrophyEditor" />;
}
