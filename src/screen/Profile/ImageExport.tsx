import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, type View} from 'react-native';
import {EmptyState} from '../../components';
import {createExportPath, discardExport} from '../../core/document/exports';
import {
  classifyWriteError,
  StorageFullError,
} from '../../core/persistence/storageFull';
import type {Cv} from '../../domain/cv/createCv';
import {useAppDispatch} from '../../hooks/useStore';
import {useServices} from '../../services/ServicesContext';
import {showToast} from '../../utils/toast';
import {PreviewLayout} from '../../widgets/DocumentPreview/PreviewLayout';
import {CvImage} from './CvImage';

/** Bounds the bitmap, which takes about 1 MB for each entry. */
const MAX_IMAGE_ENTRY_COUNT = 40;

export function ImageExport({cv}: {cv: Cv}): ReactElement {
  const {t} = useTranslation();
  const {files, share, viewCapture} = useServices();
  const dispatch = useAppDispatch();
  const imageRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage(): Promise<void> {
    if (!imageRef.current) {
      return;
    }
    const path = dispatch(createExportPath(cv.fileName, 'png'));
    setIsSharing(true);
    try {
      await viewCapture.writePng(imageRef.current, path);
      await share.shareFile(path, 'image/png');
    } catch (cause) {
      const error = await classifyWriteError(files, cause);
      const isStorageFull = error instanceof StorageFullError;
      showToast(
        'error',
        t(
          isStorageFull
            ? 'common.notEnoughStorage'
            : 'profile.export.imageFailed',
        ),
      );
      await dispatch(discardExport(path));
    } finally {
      setIsSharing(false);
    }
  }

  if (cv.entryCount > MAX_IMAGE_ENTRY_COUNT) {
    return (
      <EmptyState
        icon="image-off-outline"
        title={t('profile.export.tooLongTitle')}
        message={t('profile.export.tooLongMessage', {
          maxCount: MAX_IMAGE_ENTRY_COUNT,
        })}
      />
    );
  }
  return (
    <PreviewLayout
      shareLabel={t('profile.export.shareImage')}
      isSharing={isSharing}
      onShare={shareImage}>
      <ScrollView tabIndex={0}>
        <CvImage ref={imageRef} cv={cv} />
      </ScrollView>
    </PreviewLayout>
  );
}
