import round from 'lodash/round';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Button,
  CancellableProgress,
  ScreenFrame,
} from '../../components';
import {importPackage} from '../../core/package/importPackage';
import type {OpenedPackage} from '../../core/package/openPackage';
import {getMainItem, type PackageContent} from '../../domain/package/format';
import {PackageError} from '../../domain/package/packageError';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch} from '../../hooks/useStore';
import {useServices} from '../../services/ServicesContext';
import {SPACING} from '../../utils/sizes';
import {showToast} from '../../utils/toast';
import {describeImportFailure} from './describeFailure';
import {PackageMoveList, PackageSummary} from './PackageSummary';
import {useRevealContent} from './useRevealContent';

interface ImportPreviewProps {
  openedPackage: OpenedPackage;
  /** Unpacking found a fault in the file, so a retry cannot succeed. */
  onRefused(error: PackageError): void;
}

export function ImportPreview({
  openedPackage,
  onRefused,
}: ImportPreviewProps): ReactElement {
  const {t} = useTranslation();
  const {wakeLock} = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [progress, setProgress] = useState<number>();
  const [importError, setImportError] = useState<unknown>();
  const [importedContent, setImportedContent] = useState<PackageContent>();
  const controllerRef = useRef<AbortController>(null);

  useRevealContent(importedContent);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startImport(): Promise<void> {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setImportError(undefined);
    setProgress(0);
    try {
      const content = await dispatch(
        importPackage(openedPackage, {
          signal,
          onProgress: fraction => setProgress(round(fraction, 2)),
        }),
      ).finally(wakeLock.acquireWakeLock());
      const {name} = getMainItem(content);
      showToast('success', t('packages.import.done', {name}));
      setImportedContent(content);
    } catch (error) {
      controllerRef.current = null;
      setProgress(undefined);
      if (error instanceof PackageError) {
        onRefused(error);
      } else if (!signal.aborted) {
        setImportError(error);
      }
    }
  }

  const footer =
    progress === undefined ? (
      <View style={styles.footer}>
        {importError !== undefined && (
          <Banner type="error" {...describeImportFailure(importError, t)} />
        )}
        <Button
          icon="tray-arrow-down"
          label={t('packages.import.confirm')}
          onPress={startImport}
        />
      </View>
    ) : (
      <CancellableProgress
        label={t('packages.import.importing')}
        progress={progress}
        onCancel={() => controllerRef.current?.abort()}
      />
    );

  return (
    <ScreenFrame
      title={t('packages.import.title')}
      onBack={navigation.goBack}
      footer={footer}>
      <PackageSummary content={openedPackage.preview} />
      <Banner message={t('packages.import.explanation')} />
      <PackageMoveList content={openedPackage.preview} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  footer: {gap: SPACING.sm},
});
