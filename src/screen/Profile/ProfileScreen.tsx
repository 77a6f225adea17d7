import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function ProfileScreen(): ReactElement {
  return <ScreenFrame title="Profile" />;
}
