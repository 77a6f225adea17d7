import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components';
import type {HeartRateZone} from '../../domain/progress/heartRateZones';
import {usePalette} from '../../hooks/usePalette';
import {RADIUS, SPACING} from '../../utils/sizes';
import type {Palette} from '../../utils/themes';

/** Orders the chart colours from cool to warm. */
const CHART_COLOR_INDEXES = {
  warmUp: 0,
  light: 1,
  moderate: 4,
  hard: 3,
  peak: 2,
} as const;

export function getZoneColor({id}: HeartRateZone, palette: Palette): string {
  return palette.chart[CHART_COLOR_INDEXES[id]];
}

interface ZoneLegendProps {
  entries: {zone: HeartRateZone; value: string}[];
}

export function ZoneLegend({entries}: ZoneLegendProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.legend}>
      {entries.map(({zone, value}) => (
        <View key={zone.id} style={styles.entry}>
          <View
            style={[
              styles.swatch,
              {backgroundColor: getZoneColor(zone, palette)},
            ]}
          />
          <AppText variant="caption" style={styles.text}>
            {t(`progress.insights.zones.${zone.id}`)}{' '}
            <AppText variant="caption" tone="textMuted">
              {value}
            </AppText>
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs},
  entry: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  swatch: {width: 10, height: 10, borderRadius: RADIUS.pill},
  text: {flexShrink: 1},
});
