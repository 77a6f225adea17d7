import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function InsightsScreen(): ReactElement {
  return <ScreenFrame title="Insights" />;
}
