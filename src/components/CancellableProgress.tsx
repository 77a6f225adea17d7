import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../utils/sizes';
import {AppText} from './AppText';
import {Button} from './Button';
import {ProgressBar} from './ProgressBar';

interface CancellableProgressProps {
  label: string;
  /** From 0 to 1; indeterminate when absent. */
  progress?: number;
  onCancel(): void;
}

export function CancellableProgress({
  label,
  progress,
  onCancel,
}: CancellableProgressProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="label">{label}</AppText>
        <ProgressBar label={label} progress={progress} />
      </View>
      <Button
        isCompact
        variant="plain"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  progress: {flex: 1, gap: SPACING.xs},
});
