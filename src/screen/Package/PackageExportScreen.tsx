import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function PackageExportScreen(): ReactElement {
  return <ScreenFrame title="PackageExport" />;
}
