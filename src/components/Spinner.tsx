import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '../hooks/usePalette';
import {SPACING} from '../utils/sizes';

export function Spinner({label}: {label?: string}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label={label ?? t('common.loading')}
      size="large"
      color={palette.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: SPACING.xl}});
