import type {ReactElement} from 'react';
import {ScreenFrame} from '../../components';

export function PasteLinkScreen(): ReactElement {
  return <ScreenFrame title="PasteLink" />;
}
