import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function CvExportScreen(): ReactElement {
  return <ScreenFrame title="CvExport" />;
}
