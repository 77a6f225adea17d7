import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon} from '../../components';
import {formatDuration} from '../../domain/formatDuration';
import {RADIUS, SPACING} from '../../utils/sizes';
import {FIXED_COLORS} from '../../utils/themes';

const UPDATE_INTERVAL_MS = 250;

/** Counts from the moment it mounts. */
export function ElapsedTime({limitMs}: {limitMs?: number}): ReactElement {
  const {t} = useTranslation();
  const [elapsed, setElapsed] = useState(formatDuration(0));

  useEffect(() => {
    const startedAtMs = Date.now();
    const timer = setInterval(
      () => setElapsed(formatDuration(Date.now() - startedAtMs)),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('film.elapsed', {elapsed})}
      style={styles.pill}>
      <Icon name="record" />
      <AppText variant="title" maxFontSizeMultiplier={1.4}>
        {limitMs
          ? t('film.elapsedOfLimit', {elapsed, limit: formatDuration(limitMs)})
          : elapsed}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.record,
  },
});
