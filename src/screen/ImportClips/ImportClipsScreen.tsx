import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ScreenFrame,
  Spinner,
} from '../../components';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useWakeLock} from '../../hooks/useWakeLock';
import type {ScreenProps} from '../../utils/routes';
import {SPACING} from '../../utils/sizes';
import {DraftSaveError} from '../../widgets/DraftSaveError';
import {TagInput} from '../../widgets/TagInput';
import {ClipRow} from './ClipRow';
import {useBatchSave} from './useBatchSave';
import {useClipImport} from './useClipImport';

export function ImportClipsScreen({
  route,
}: ScreenProps<'ImportClips'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {draftId, location = 'photos'} = route.params ?? {};
  const openEditor = (moveId: string): void =>
    navigation.popTo('MoveEditor', {moveId});
  const {phase, clips, pickClips, cancelImport} = useClipImport({
    draftId,
    onSingleClipImported: openEditor,
  });
  const importedIds = clips.flatMap(({state}) =>
    state.status === 'imported' ? [state.draftId] : [],
  );
  const batch = useBatchSave(importedIds);
  const isBusy = phase === 'picking' || phase === 'importing';
  const isBatchReady = !isBusy && !draftId && importedIds.length > 0;
  useWakeLock();

  const openInitialPicker = useEffectEvent(() => pickClips(location));
  useEffect(() => {
    openInitialPicker();
  }, []);

  function renderFooter(): ReactElement {
    if (isBusy) {
      return (
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={cancelImport}
        />
      );
    }
    if (isBatchReady) {
      return (
        <>
          <DraftSaveError error={batch.saveError} />
          <Button
            label={t('importClips.save', {count: importedIds.length})}
            isBusy={batch.isSaving}
            disabled={!batch.areTagsValid}
            onPress={batch.saveBatch}
          />
        </>
      );
    }
    if (draftId && importedIds.length > 0) {
      return (
        <Button label={t('common.done')} onPress={() => openEditor(draftId)} />
      );
    }
    return (
      <>
        <Button
          icon="image-multiple-outline"
          label={t('importClips.choose.photos')}
          onPress={() => pickClips('photos')}
        />
        <Button
          variant="secondary"
          icon="folder-outline"
          label={t('importClips.choose.files')}
          onPress={() => pickClips('files')}
        />
      </>
    );
  }

  function renderClips(): ReactElement {
    if (phase === 'picking') {
      return (
        <EmptyState
          icon="tray-arrow-down"
          title={t('importClips.picking.title')}
          message={t('importClips.picking.message')}>
          <Spinner />
        </EmptyState>
      );
    }
    if (clips.length === 0) {
      return (
        <EmptyState
          icon="movie-open-plus-outline"
          title={t(
            draftId
              ? 'importClips.choose.singleTitle'
              : 'importClips.choose.title',
          )}
          message={t('importClips.choose.message')}
        />
      );
    }
    const total = clips.length;
    const startedCount = clips.filter(
      ({state}) => state.status !== 'waiting',
    ).length;
    const summary = isBusy
      ? t('importClips.progress', {number: Math.max(startedCount, 1), total})
      : t('importClips.summary', {importedCount: importedIds.length, total});
    return (
      <Card title={total > 1 ? summary : undefined}>
        <View role="list" aria-live="polite" style={styles.list}>
          {clips.map((clip, index) => (
            <ClipRow key={index} clip={clip} index={index} />
          ))}
        </View>
      </Card>
    );
  }

  return (
    <ScreenFrame
      title={t(
        clips.length > 1 ? 'importClips.batchTitle' : 'importClips.title',
      )}
      onBack={navigation.goBack}
      footer={renderFooter()}>
      {phase === 'pickerFailed' && (
        <Banner type="error" message={t('importClips.pickerFailed')} />
      )}
      {isBatchReady && (
        <Card>
          <TagInput
            label={t('importClips.batchTags')}
            initialTags={[]}
            onChange={batch.applyTags}
          />
        </Card>
      )}
      {renderClips()}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({list: {gap: SPACING.md}});
