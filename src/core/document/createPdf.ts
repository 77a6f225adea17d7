import type {TFunction} from 'i18next';
import {getPageSize} from '../../domain/document/pageSetup';
import {renderPaginatedDocument} from '../../domain/document/renderDocument';
import type {
  DocumentMeasurement,
  PrintDocument,
} from '../../domain/document/types';
import {classifyWriteError} from '../persistence/storageFull';
import {rejectOnTimeout} from '../rejectOnTimeout';
import type {AppThunk} from '../store';
import {createTaskQueue} from '../taskQueue';
import {createExportPath, discardExport} from './exports';

/** On iOS, a conversion never settles when its web process is terminated. */
const PDF_TIMEOUT_MS = 60_000;

export interface PdfFile {
  path: string;
  pageCount: number;
}

// The native converter has a single web view and a single pending promise.
const enqueueConversion = createTaskQueue();

/** Rejects with `StorageFullError` on a full disk. */
export function createPdf(
  printDocument: PrintDocument,
  measurement: DocumentMeasurement,
  t: TFunction,
): AppThunk<Promise<PdfFile>> {
  return async (dispatch, _getState, {services}) => {
    const {html, pageCount} = renderPaginatedDocument(
      printDocument,
      measurement,
      t,
    );
    const pageSize = getPageSize(printDocument.pageSetup);
    const path = dispatch(createExportPath(printDocument.fileName, 'pdf'));
    try {
      await enqueueConversion(() =>
        rejectOnTimeout(
          services.pdf.writePdf(html, pageSize, path),
          PDF_TIMEOUT_MS,
        ),
      );
    } catch (cause) {
      const error = await classifyWriteError(services.files, cause);
      await dispatch(discardExport(path));
      throw error;
    }
    return {path, pageCount};
  };
}
