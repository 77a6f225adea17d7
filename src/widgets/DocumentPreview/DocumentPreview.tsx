import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Spinner} from '../../components';
import type {PrintDocument} from '../../domain/document/types';
import {PdfPreview} from './PdfPreview';
import {PreviewLayout} from './PreviewLayout';

interface DocumentPreviewProps {
  /** Null while loading. Each new object is printed, so memoize it. */
  printDocument: PrintDocument | null;
  /** A button displayed beside "Share PDF". */
  secondaryAction?: ReactNode;
}

/** Fills its parent with a PDF's pages and its Share button, which needs Pro. */
export function DocumentPreview({
  printDocument,
  secondaryAction,
}: DocumentPreviewProps): ReactElement {
  const {t} = useTranslation();
  const [attempt, setAttempt] = useState({printDocument, key: 0});

  function startAttempt(): void {
    setAttempt({printDocument, key: attempt.key + 1});
  }

  if (attempt.printDocument !== printDocument) {
    startAttempt();
  }
  return attempt.printDocument ? (
    <PdfPreview
      key={attempt.key}
      printDocument={attempt.printDocument}
      secondaryAction={secondaryAction}
      onRetry={startAttempt}
    />
  ) : (
    <PreviewLayout secondaryAction={secondaryAction}>
      <Spinner label={t('handout.document.busy')} />
    </PreviewLayout>
  );
}
