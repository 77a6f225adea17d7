import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function SpeakerDelayScreen(): ReactElement {
  return <ScreenFrame title="SpeakerDelay" />;
}
