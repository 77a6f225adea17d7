import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {updateMoveDraft} from '../../core/move';
import {tagsSchema} from '../../domain/move/moveSchema';
import {useCommitMoveDraft} from '../../hooks/useCommitMoveDraft';
import {useReturnToLibrary} from '../../hooks/useReturnToLibrary';
import {useAppDispatch} from '../../hooks/useStore';
import {showToast} from '../../utils/toast';

interface BatchSave {
  isSaving: boolean;
  areTagsValid: boolean;
  saveError: unknown;
  applyTags(tags: string[]): void;
  saveBatch(): Promise<void>;
}

export function useBatchSave(draftIds: string[]): BatchSave {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const returnToLibrary = useReturnToLibrary();
  const {commitDraft, saveError} = useCommitMoveDraft();
  const [isSaving, setIsSaving] = useState(false);
  const [areTagsValid, setAreTagsValid] = useState(true);

  function applyTags(tags: string[]): void {
    setAreTagsValid(tagsSchema.isValidSync(tags));
    draftIds.forEach(draftId => dispatch(updateMoveDraft(draftId, {tags})));
  }

  async function saveBatch(): Promise<void> {
    setIsSaving(true);
    for (const draftId of draftIds) {
      if (!(await commitDraft(draftId))) {
        setIsSaving(false);
        return;
      }
    }
    showToast('success', t('importClips.saved', {count: draftIds.length}));
    returnToLibrary();
  }

  return {isSaving, areTagsValid, saveError, applyTags, saveBatch};
}
