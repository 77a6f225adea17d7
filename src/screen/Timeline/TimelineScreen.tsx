import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function TimelineScreen(): ReactElement {
  return <ScreenFrame title="Timeline" />;
}
