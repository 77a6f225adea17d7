import {useState} from 'react';
import {commitMoveDraft, MoveLimitError} from '../core/move/commitMoveDraft';
import {useAppNavigation} from './useAppNavigation';
import {useAppDispatch} from './useStore';

interface DraftCommitter {
  /** Resolves to true once the move is written. Opens the Paywall at the limit. */
  commitDraft(draftId: string): Promise<boolean>;
  /** Why the last write failed, or null. */
  saveError: unknown;
}

export function useCommitMoveDraft(): DraftCommitter {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [saveError, setSaveError] = useState<unknown>(null);

  async function commitDraft(draftId: string): Promise<boolean> {
    setSaveError(null);
    try {
      await dispatch(commitMoveDraft(draftId));
      return true;
    } catch (error) {
      if (error instanceof MoveLimitError) {
        navigation.navigate('Paywall', {reason: 'moves'});
      } else {
        setSaveError(error);
      }
      return false;
    }
  }

  return {commitDraft, saveError};
}
