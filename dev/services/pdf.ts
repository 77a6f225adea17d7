import type {PdfService} from '../../src/services/pdf';
import type {BrowserFiles} from './files';

export function createBrowserPdf(_files: BrowserFiles): PdfService {
  return {};
}
