import moment from 'moment';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  ScreenFrame,
  type IconName,
} from '../../components';
import type {RecoveryOptions} from '../../core/persistence/recoverLibrary';
import {findRestorableSnapshot} from '../../core/persistence/snapshots';
import {useConfirm} from '../../hooks/useConfirm';
import {useServices} from '../../services/ServicesContext';
import type {LibraryProblem} from './useLibrary';

type RecoveryMode = 'merge' | 'replace' | 'keepReadable' | 'startEmpty';

const PROBLEM_ICONS: Record<LibraryProblem, IconName> = {
  slow: 'timer-sand',
  unreadable: 'book-alert-outline',
  unwritable: 'content-save-alert-outline',
  damaged: 'book-alert-outline',
  newerVersion: 'update',
};

interface RecoveryScreenProps {
  problem: LibraryProblem;
  onRetry(): void;
  onRecover(options: RecoveryOptions): Promise<void>;
}

/** Undefined until it is known, and null when there is no valid snapshot. */
function useSnapshotDate(): string | null | undefined {
  const {files} = useServices();
  const [savedAt, setSavedAt] = useState<string | null>();
  useEffect(() => {
    findRestorableSnapshot(files).then(
      snapshot => setSavedAt(snapshot?.savedAt ?? null),
      () => setSavedAt(undefined),
    );
  }, [files]);
  return savedAt && moment(savedAt).format('D MMM YYYY, HH:mm');
}

function getRecoveryMode(
  problem: LibraryProblem,
  hasSnapshot: boolean,
): RecoveryMode | null {
  if (problem === 'damaged') {
    return hasSnapshot ? 'merge' : 'keepReadable';
  }
  if (problem === 'unreadable' && !hasSnapshot) {
    return 'startEmpty';
  }
  return hasSnapshot && problem !== 'unwritable' ? 'replace' : null;
}

export function RecoveryScreen({
  problem,
  onRetry,
  onRecover,
}: RecoveryScreenProps): ReactElement {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  const date = useSnapshotDate();
  const [status, setStatus] = useState<'idle' | 'recovering' | 'failed'>(
    'idle',
  );
  const recoveryMode =
    date === undefined ? null : getRecoveryMode(problem, date !== null);

  async function confirmRecovery(mode: RecoveryMode): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`recovery.confirmations.${mode}.title`),
      message: t(`recovery.confirmations.${mode}.message`, {date: date ?? ''}),
      confirmLabel: t(`recovery.confirmations.${mode}.action`),
      isDestructive: mode !== 'merge',
    });
    if (isConfirmed) {
      setStatus('recovering');
      await onRecover({isSnapshotOptional: date === null}).then(
        () => setStatus('idle'),
        () => setStatus('failed'),
      );
    }
  }

  return (
    <ScreenFrame title={t('recovery.title')}>
      {status === 'failed' && (
        <Banner type="error" message={t('recovery.recoveryFailed')} />
      )}
      <EmptyState
        icon={PROBLEM_ICONS[problem]}
        title={t(`recovery.problems.${problem}.title`)}
        message={t(`recovery.problems.${problem}.message`)}>
        <Button
          label={t('common.retry')}
          disabled={status === 'recovering'}
          onPress={onRetry}
        />
        {recoveryMode !== null && (
          <Button
            variant="secondary"
            label={t(`recovery.actions.${recoveryMode}`)}
            isBusy={status === 'recovering'}
            onPress={() => confirmRecovery(recoveryMode)}
          />
        )}
        {date ? (
          <AppText variant="caption" tone="textMuted" align="center">
            {t('recovery.snapshotDate', {date})}
          </AppText>
        ) : null}
      </EmptyState>
    </ScreenFrame>
  );
}
