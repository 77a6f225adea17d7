import {useTranslation} from 'react-i18next';
import {
  changeDuration,
  type Overflow,
} from '../../../domain/routine/changeDuration';
import type {RoutineMusic} from '../../../domain/routine/createRoutine';
import {formatDuration} from '../../../domain/formatDuration';
import {acceptEdit} from '../../../domain/routine/editResult';
import {useConfirm} from '../../../hooks/useConfirm';
import type {RoutineEditor} from '../useRoutineEditor';

type ChangeDuration = (
  durationMs: number,
  music?: RoutineMusic,
) => Promise<boolean>;

/** Returns a function that first lists, for confirmation, whatever no longer fits. */
export function useChangeDuration({
  getRoutine,
  editRoutine,
}: RoutineEditor): ChangeDuration {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();

  return async (durationMs, music) => {
    const {overflow} = changeDuration(getRoutine(), durationMs);
    const overflowMessages = (Object.keys(overflow) as (keyof Overflow)[])
      .filter(key => overflow[key] > 0)
      .map(key => t(`routines.overflow.${key}`, {count: overflow[key]}));
    const isConfirmed =
      overflowMessages.length === 0 ||
      (await requestConfirmation({
        title: t('routines.overflow.title', {
          length: formatDuration(durationMs),
        }),
        message: [
          ...overflowMessages,
          '',
          t('routines.overflow.undoHint'),
        ].join('\n'),
        confirmLabel: t('routines.overflow.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      editRoutine(routine =>
        acceptEdit({...changeDuration(routine, durationMs).routine, ...music}),
      );
    }
    return isConfirmed;
  };
}
