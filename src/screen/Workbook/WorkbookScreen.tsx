import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function WorkbookScreen(): ReactElement {
  return <ScreenFrame title="Workbook" />;
}
