import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components';
import {findSectionIndex} from '../../domain/count/beatMath';
import {countAt} from '../../domain/count/countAt';
import type {CountSection} from '../../domain/count/types';
import {findUpcomingBpm} from '../../domain/practice/tempoChange';
import {SPACING} from '../../utils/sizes';
import {useClockValue, type Clock} from '../Player';
import {CycleRow} from './CycleRow';
import type {DisplayedCount} from './useDisplayedCount';

interface CountDetailsProps {
  clock: Clock;
  sections: readonly CountSection[];
  count: DisplayedCount;
  isLarge: boolean;
  /** Displayed above the row. */
  children?: ReactNode;
}

/** The cycle's row, the eight's number and the section. Renders once an eight. */
export function CountDetails({
  clock,
  sections,
  count,
  isLarge,
  children,
}: CountDetailsProps): ReactElement {
  const {t} = useTranslation();
  const sectionIndex = useClockValue(clock, positionMs => {
    'worklet';
    return (
      countAt(sections, positionMs)?.sectionIndex ??
      findSectionIndex(sections, positionMs)
    );
  });
  const phrase = useClockValue(clock, positionMs => {
    'worklet';
    const current = countAt(sections, positionMs);
    return current ? (current.eight ?? 'leadIn') : 'rest';
  });
  const upcomingBpm = useClockValue(clock, positionMs => {
    'worklet';
    return findUpcomingBpm(sections, positionMs);
  });

  const section: CountSection | undefined = sections[sectionIndex];
  if (!section) {
    return (
      <AppText variant="caption" tone="textMuted" style={styles.details}>
        {t('player.noCounts')}
      </AppText>
    );
  }
  const title =
    typeof phrase === 'number'
      ? t('player.eightNumber', {number: phrase})
      : t(`player.${phrase}`);
  const tempo =
    section.kind === 'counted' && t('common.bpmValue', {bpm: section.bpm});
  const warning =
    upcomingBpm !== null &&
    t(upcomingBpm > section.bpm ? 'player.speedsUp' : 'player.slowsDown', {
      bpm: upcomingBpm,
    });

  return (
    <View style={styles.details}>
      {children}
      <CycleRow count={count} section={section} height={isLarge ? 14 : 5} />
      <AppText
        variant={isLarge ? 'heading' : 'caption'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}>
        {[title, section.name].filter(Boolean).join(' · ')}
      </AppText>
      <AppText
        variant={isLarge ? 'label' : 'caption'}
        tone={warning ? 'warning' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}>
        {warning || tempo || t('player.noCount')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {flex: 1, minWidth: 64, marginLeft: SPACING.sm},
  title: {marginTop: SPACING.xs},
});
