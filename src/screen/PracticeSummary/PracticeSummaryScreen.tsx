import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function PracticeSummaryScreen(): ReactElement {
  return <ScreenFrame title="PracticeSummary" />;
}
