import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, type IconName} from '../../components';
import {SPACING} from '../../utils/sizes';

interface StatisticProps {
  icon: IconName;
  label: string;
  value: string | number;
  unit?: string;
}

export function Statistic({
  icon,
  label,
  value,
  unit,
}: StatisticProps): ReactElement {
  const unitSuffix = unit ? ` ${unit}` : '';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}${unitSuffix}`}
      style={styles.statistic}>
      <View style={styles.heading}>
        <Icon name={icon} size={18} tone="accent" />
        <AppText variant="caption" tone="textMuted" style={styles.label}>
          {label}
        </AppText>
      </View>
      <View style={styles.value}>
        <AppText variant="display" maxFontSizeMultiplier={1.5}>
          {value}
        </AppText>
        <AppText variant="label" tone="textMuted">
          {unit}
        </AppText>
      </View>
    </View>
  );
}

export function StatisticRow({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md},
  statistic: {minWidth: '50%', maxWidth: '100%'},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  label: {flexShrink: 1},
  value: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
});
