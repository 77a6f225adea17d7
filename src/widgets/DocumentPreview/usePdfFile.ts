import noop from 'lodash/noop';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createPdf, type PdfFile} from '../../core/document/createPdf';
import {discardExport} from '../../core/document/exports';
import {StorageFullError} from '../../core/persistence/storageFull';
import {renderMeasuringPage} from '../../domain/document/renderDocument';
import type {PrintDocument} from '../../domain/document/types';
import {useAppDispatch} from '../../hooks/useStore';
import {PDF_MIME_TYPE} from '../../services/pdf';
import {useServices} from '../../services/ServicesContext';

const MEASURE_TIMEOUT_MS = 60_000;

type PdfState =
  | {status: 'pending'}
  | {status: 'ready'; file: PdfFile}
  | {status: 'failed'; isStorageFull: boolean};

interface PdfController {
  state: PdfState;
  /** The page to load in a hidden view. Null once it is no longer needed. */
  measuringHtml: string | null;
  submitMeasurement(measurementJson: string): void;
  reportError(error: unknown): void;
  shareFile(file: PdfFile): Promise<void>;
}

/**
 * Measures and prints one document, which must not change while mounted. The
 * file is deleted on unmount, unless it was shared.
 */
export function usePdfFile(printDocument: PrintDocument): PdfController {
  const {t} = useTranslation();
  const {createId, share} = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<PdfState>({status: 'pending'});
  const [measurementJson, submitMeasurement] = useState<string | null>(null);
  const isSharedRef = useRef(false);

  const isMeasuring = state.status === 'pending' && measurementJson === null;
  const measuringHtml = useMemo(
    () => (isMeasuring ? renderMeasuringPage(printDocument, createId()) : null),
    [createId, isMeasuring, printDocument],
  );

  const reportError = useCallback((error?: unknown) => {
    setState({
      status: 'failed',
      isStorageFull: error instanceof StorageFullError,
    });
  }, []);

  useEffect(() => {
    if (measurementJson === null) {
      const timer = setTimeout(reportError, MEASURE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
    const pendingFile = dispatch(
      createPdf(printDocument, JSON.parse(measurementJson), t),
    );
    pendingFile.then(file => setState({status: 'ready', file}), reportError);
    return () => {
      if (!isSharedRef.current) {
        pendingFile.then(({path}) => dispatch(discardExport(path)), noop);
      }
    };
  }, [dispatch, measurementJson, printDocument, reportError, t]);

  function shareFile({path}: PdfFile): Promise<void> {
    isSharedRef.current = true;
    return share.shareFile(path, PDF_MIME_TYPE);
  }

  return {state, measuringHtml, submitMeasurement, reportError, shareFile};
}
