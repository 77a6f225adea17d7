import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, ListRow, ScreenFrame} from '../../components';
import {cutAnotherMove, openMoveDraft} from '../../core/move';
import {refreshAutomaticCover} from '../../core/move/draftCover';
import type {Move, MoveDraft} from '../../domain/move/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommitMoveDraft} from '../../hooks/useCommitMoveDraft';
import {usePlan} from '../../hooks/usePlan';
import {useReturnToLibrary} from '../../hooks/useReturnToLibrary';
import {useAppDispatch} from '../../hooks/useStore';
import {SPACING} from '../../utils/sizes';
import {showToast} from '../../utils/toast';
import {DraftSaveError} from '../../widgets/DraftSaveError';
import {CoverRow} from './CoverRow';
import {DeleteButtons} from './DeleteButtons';
import type {EditorSheet} from './editorSheet';
import {MoveFields} from './MoveFields';
import {SourceRows} from './SourceRows';
import {useMoveForm} from './useMoveForm';
import {VideoCard} from './VideoCard';

interface DraftEditorProps {
  draft: MoveDraft;
  savedMove?: Move;
}

export function DraftEditor({
  draft,
  savedMove,
}: DraftEditorProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const returnToLibrary = useReturnToLibrary();
  const {requireQuota} = usePlan();
  const {commitDraft, saveError} = useCommitMoveDraft();
  const form = useMoveForm(draft);
  const [openSheet, setOpenSheet] = useState<EditorSheet>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [isCoverBusy, setIsCoverBusy] = useState(false);
  const isBusy = isSaving || isCoverBusy;
  const hasVideoAfterTrim =
    draft.videoPath !== undefined && draft.outMs !== undefined;
  const rowProps = {draft, openSheet, onSheetChange: setOpenSheet};

  async function saveDraft(onSaved: () => void): Promise<void> {
    setIsSaving(true);
    const isSaved =
      (await form.validateFields()) && (await commitDraft(draft.id));
    setIsSaving(false);
    if (isSaved) {
      showToast('success', t('moveEditor.saved', {name: draft.name.trim()}));
      onSaved();
    }
  }

  function openNextCut(): void {
    if (requireQuota('moves') === 0) {
      // The editor stays open under the Paywall, and needs a draft again.
      dispatch(openMoveDraft(draft.id));
      return;
    }
    const moveId = dispatch(cutAnotherMove(draft.id));
    dispatch(refreshAutomaticCover(moveId));
    navigation.replace('MoveEditor', {moveId});
  }

  return (
    <ScreenFrame
      title={t(savedMove ? 'moveEditor.editTitle' : 'moveEditor.newTitle')}
      onBack={navigation.goBack}
      footer={
        <>
          <DraftSaveError error={saveError} />
          <View style={styles.footer}>
            {hasVideoAfterTrim && (
              <Button
                variant="secondary"
                label={t('moveEditor.saveAndCut')}
                disabled={isBusy}
                onPress={() => saveDraft(openNextCut)}
              />
            )}
            <Button
              label={t('common.save')}
              isBusy={isBusy}
              onPress={() => saveDraft(returnToLibrary)}
              style={styles.mainAction}
            />
          </View>
        </>
      }>
      <VideoCard
        key={draft.videoPath ?? draft.linkUrl}
        draft={draft}
        isCovered={openSheet !== null}
      />
      <MoveFields draftId={draft.id} form={form} />
      <Card>
        <CoverRow
          {...rowProps}
          isBusy={isCoverBusy}
          onBusyChange={setIsCoverBusy}
        />
        {draft.videoPath !== undefined && (
          <ListRow
            icon="content-cut"
            title={t('moveEditor.cutAnother')}
            subtitle={t('moveEditor.cutAnotherHint')}
            disabled={isBusy}
            onPress={() => saveDraft(openNextCut)}
          />
        )}
        <SourceRows {...rowProps} />
      </Card>
      <DeleteButtons draft={draft} savedMove={savedMove} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  mainAction: {flexGrow: 1},
});
