import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function PackageImportScreen(): ReactElement {
  return <ScreenFrame title="PackageImport" />;
}
