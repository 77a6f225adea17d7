import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, Button} from '../../../components';
import {SPACING} from '../../../utils/sizes';
import type {PendingEdit} from '../useCountEditing';

/** Not a dialog, which would open under a finger that is still tapping. */
export function ConflictNotice({
  conflict,
  leaveInTime,
  cancel,
}: PendingEdit): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Banner
        type="warning"
        title={t('countEditor.conflict.title')}
        message={
          conflict === 'noteOutOfRange' || conflict === 'routineTooLong'
            ? t(`countEditor.conflict.${conflict}`)
            : t(`timeline.violation.${conflict}`)
        }
      />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label={t('common.cancel')}
          onPress={cancel}
        />
        <Button
          isCompact
          label={t('countEditor.conflict.leaveInTime')}
          onPress={leaveInTime}
          style={styles.primaryAction}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  primaryAction: {flexGrow: 1, flexShrink: 1},
});
