import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip, IconButton} from '../../components';
import {findSectionIndex} from '../../domain/count/beatMath';
import {SUBDIVISIONS} from '../../domain/count/types';
import {findEightSpan} from '../../domain/practice/loops';
import {SPACING} from '../../utils/sizes';
import {useClockValue} from '../../widgets/Player';
import type {ControlsProps} from './usePracticeControls';

interface QuickOptionsProps extends ControlsProps {
  onOpenLoop(): void;
  onOpenOptions(): void;
}

/** Each press selects the next subdivision, ending with the section's own. */
function SubdivisionChip({
  controls: {
    playback,
    savedSections,
    subdivisionOverride,
    setSubdivisionOverride,
  },
}: ControlsProps): ReactElement {
  const {t} = useTranslation();
  const savedSubdivision = useClockValue(playback.clock, positionMs => {
    'worklet';
    return (
      savedSections[findSectionIndex(savedSections, positionMs)]?.subdivision ??
      'none'
    );
  });
  const subdivision = subdivisionOverride ?? savedSubdivision;
  const nextSubdivision =
    SUBDIVISIONS[(SUBDIVISIONS.indexOf(subdivision) + 1) % SUBDIVISIONS.length];
  const label = t(`studio.subdivisions.${subdivision}`);
  return (
    <Chip
      label={label}
      aria-label={t('studio.subdivisionValue', {value: label})}
      disabled={savedSections.length === 0}
      onPress={() =>
        setSubdivisionOverride(
          nextSubdivision === savedSubdivision ? null : nextSubdivision,
        )
      }
    />
  );
}

export function QuickOptions({
  controls,
  onOpenLoop,
  onOpenOptions,
}: QuickOptionsProps): ReactElement {
  const {t} = useTranslation();
  const {eights, playback, sections} = controls;

  function getLoopLabel(): string {
    if (!playback.loop || eights.length === 0) {
      return t('studio.loop.title');
    }
    const {firstIndex, lastIndex} = findEightSpan(eights, playback.loop);
    const first = eights[firstIndex].number;
    const last = eights[lastIndex].number;
    return first === last
      ? t('studio.loop.single', {first})
      : t('studio.loop.range', {first, last});
  }

  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        <Chip label={getLoopLabel()} onPress={onOpenLoop} />
        <Chip
          label={t('studio.countIn')}
          disabled={sections.length === 0}
          isSelected={controls.isCountInEnabled}
          onPress={controls.toggleCountIn}
        />
        <Chip
          label={t('studio.click')}
          disabled={sections.length === 0}
          isSelected={controls.isClickEnabled}
          onPress={controls.toggleClick}
        />
        <SubdivisionChip controls={controls} />
      </ScrollView>
      <IconButton
        icon="tune-variant"
        label={t('studio.options')}
        onPress={onOpenOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm},
  chips: {gap: 6, paddingLeft: SPACING.lg},
});
