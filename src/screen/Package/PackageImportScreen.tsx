import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  CancellableProgress,
  EmptyState,
  ScreenFrame,
} from '../../components';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {ScreenProps} from '../../utils/routes';
import {describeOpenFailure} from './describeFailure';
import {ImportPreview} from './ImportPreview';
import {useOpenedPackage} from './useOpenedPackage';

export function PackageImportScreen({
  route,
}: ScreenProps<'PackageImport'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {state, pickFile, refuseFile} = useOpenedPackage(route.params?.uri);

  if (state.status === 'opened') {
    return (
      <ImportPreview
        openedPackage={state.openedPackage}
        onRefused={refuseFile}
      />
    );
  }
  return (
    <ScreenFrame
      title={t('packages.import.title')}
      onBack={navigation.goBack}
      footer={
        state.status === 'opening' ? (
          <CancellableProgress
            label={t('packages.import.opening')}
            progress={state.progress}
            onCancel={navigation.goBack}
          />
        ) : undefined
      }>
      {state.status === 'empty' && (
        <EmptyState
          icon="package-variant"
          title={t('packages.open')}
          message={t('packages.import.chooseMessage')}>
          <Button
            icon="folder-open-outline"
            label={t('packages.import.choose')}
            onPress={pickFile}
          />
        </EmptyState>
      )}
      {state.status === 'opening' && (
        <EmptyState
          icon="package-variant"
          title={t('packages.import.checking')}
          message={t('packages.import.checkingMessage')}
        />
      )}
      {state.status === 'refused' && (
        <EmptyState
          icon="file-alert-outline"
          {...describeOpenFailure(state.error, t)}>
          <Button
            icon="folder-open-outline"
            label={t('packages.import.choose')}
            onPress={pickFile}
          />
        </EmptyState>
      )}
    </ScreenFrame>
  );
}
