import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function SettingsScreen(): ReactElement {
  return <ScreenFrame title="Settings" />;
}
