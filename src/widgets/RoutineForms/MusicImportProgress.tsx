import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, ProgressBar} from '../../components';
import {SPACING} from '../../utils/sizes';
import type {MusicImport} from './useMusicImport';

export function MusicImportProgress({
  musicImport,
}: {
  musicImport: MusicImport;
}): ReactElement {
  const {t} = useTranslation();
  const label = t('routines.music.importing');
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="label">{label}</AppText>
        <ProgressBar label={label} progress={musicImport.progress} />
      </View>
      <Button
        isCompact
        variant="plain"
        label={t('common.cancel')}
        onPress={musicImport.cancelImport}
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
