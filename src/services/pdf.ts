import type {ComponentType} from 'react';
import type {PageSize} from '../domain/document/types';

export const PDF_MIME_TYPE = 'application/pdf';

export interface PdfViewProps {
  /** A file that `writePdf` wrote. */
  path: string;
  /** Read by screen readers. */
  label: string;
  onError(error: unknown): void;
}

export interface PdfService {
  /** Prints `html` without margins. Calls must not overlap. */
  writePdf(html: string, pageSize: PageSize, targetPath: string): Promise<void>;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
}
