import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, EmptyState, Spinner} from '../../components';
import type {PdfFile} from '../../core/document/createPdf';
import type {PrintDocument} from '../../domain/document/types';
import {useServices} from '../../services/ServicesContext';
import {showToast} from '../../utils/toast';
import {PreviewLayout} from './PreviewLayout';
import {usePdfFile} from './usePdfFile';

interface PdfPreviewProps {
  printDocument: PrintDocument;
  secondaryAction?: ReactNode;
  onRetry(): void;
}

/** One attempt at printing `printDocument`. A new attempt needs a new `key`. */
export function PdfPreview({
  printDocument,
  secondaryAction,
  onRetry,
}: PdfPreviewProps): ReactElement {
  const {t} = useTranslation();
  const {htmlView, pdf} = useServices();
  const {state, measuringHtml, submitMeasurement, reportError, shareFile} =
    usePdfFile(printDocument);
  const [isSharing, setIsSharing] = useState(false);
  const readyFile = state.status === 'ready' ? state.file : undefined;

  async function handleShare(file: PdfFile): Promise<void> {
    setIsSharing(true);
    try {
      await shareFile(file);
    } catch {
      showToast('error', t('handout.document.shareFailed'));
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <PreviewLayout
      caption={
        readyFile &&
        t('handout.document.pageCount', {
          count: readyFile.pageCount,
          paper: t(`handout.paper.${printDocument.pageSetup.paper}`),
        })
      }
      secondaryAction={secondaryAction}
      isSharing={isSharing}
      onShare={readyFile && (() => handleShare(readyFile))}>
      {measuringHtml !== null && (
        <View style={StyleSheet.absoluteFill}>
          <htmlView.HtmlView
            isHidden
            html={measuringHtml}
            label={t('handout.document.measuring')}
            onMessage={submitMeasurement}
          />
        </View>
      )}
      {state.status === 'pending' && (
        <Spinner label={t('handout.document.busy')} />
      )}
      {readyFile && (
        <pdf.PdfView
          path={readyFile.path}
          label={t('handout.document.preview')}
          onError={reportError}
        />
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon="file-alert-outline"
          title={t(
            state.isStorageFull
              ? 'common.notEnoughStorage'
              : 'handout.document.failed',
          )}
          message={t('handout.document.nothingLost')}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      )}
    </PreviewLayout>
  );
}
