import type {TFunction} from 'i18next';
import ceil from 'lodash/ceil';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  CancellableProgress,
  EmptyState,
  ScreenFrame,
} from '../../components';
import {collectItems} from '../../domain/package/collectItems';
import {isTrimmed} from '../../domain/package/cutMove';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppStore} from '../../hooks/useStore';
import type {ScreenProps} from '../../utils/routes';
import {showToast} from '../../utils/toast';
import {describeExportFailure} from './describeFailure';
import {PackageMoveList, PackageSummary} from './PackageSummary';
import {usePackageExport} from './usePackageExport';

/** In decimal units, as the phone's share sheet shows them. */
function formatFileSize(sizeBytes: number, t: TFunction): string {
  return sizeBytes < 1e9
    ? t('packages.export.megabytes', {value: ceil(sizeBytes / 1e6, 1)})
    : t('packages.export.gigabytes', {value: ceil(sizeBytes / 1e9, 1)});
}

export function PackageExportScreen({
  route,
}: ScreenProps<'PackageExport'>): ReactElement {
  const {refType, refId} = route.params;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const [content] = useState(() => ({
    type: refType,
    items: collectItems(store.getState(), refType, refId),
  }));
  const {state, retryExport, shareFile} = usePackageExport(content);
  const title = t(`packages.export.title.${refType}`);

  if (state.status === 'failed') {
    return (
      <ScreenFrame title={title} onBack={navigation.goBack}>
        <EmptyState
          icon="file-alert-outline"
          {...describeExportFailure(state.error, t)}>
          <Button label={t('common.retry')} onPress={retryExport} />
        </EmptyState>
      </ScreenFrame>
    );
  }

  const file = state.status === 'ready' ? state.file : undefined;
  const footer =
    state.status === 'ready' ? (
      <Button
        icon="share-variant"
        label={t('packages.export.send', {
          size: formatFileSize(state.file.sizeBytes, t),
        })}
        onPress={() =>
          shareFile(state.file).catch(() =>
            showToast('error', t('packages.export.problem.unknown')),
          )
        }
      />
    ) : (
      <CancellableProgress
        label={t('packages.export.preparing')}
        progress={state.progress}
        onCancel={navigation.goBack}
      />
    );

  return (
    <ScreenFrame title={title} onBack={navigation.goBack} footer={footer}>
      <PackageSummary content={content} />
      {file && file.omittedPictureCount > 0 && (
        <Banner
          type="warning"
          message={t('packages.export.omittedPictures', {
            count: file.omittedPictureCount,
          })}
        />
      )}
      <Banner message={t('packages.export.explanation')} />
      {content.items.moves.some(isTrimmed) && (
        <Banner icon="content-cut" message={t('packages.export.trimmed')} />
      )}
      <PackageMoveList content={content} />
    </ScreenFrame>
  );
}
