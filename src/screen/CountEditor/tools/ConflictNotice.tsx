import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button} from '../../../components';
import type {PendingEdit} from '../useCountEditing';

/** Not a dialog, which would open under a finger that is still tapping. */
export function ConflictNotice({
  conflict,
  leaveInTime,
  cancel,
}: PendingEdit): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      type="warning"
      title={t('countEditor.conflict.title')}
      message={
        conflict === 'noteOutOfRange' || conflict === 'routineTooLong'
          ? t(`countEditor.conflict.${conflict}`)
          : t(`timeline.violation.${conflict}`)
      }>
      <Button
        isCompact
        label={t('countEditor.conflict.leaveInTime')}
        onPress={leaveInTime}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('common.cancel')}
        onPress={cancel}
      />
    </Banner>
  );
}
