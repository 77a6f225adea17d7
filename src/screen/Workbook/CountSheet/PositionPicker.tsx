import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../../components';
import {
  listSteps,
  type SheetPosition,
} from '../../../domain/workbook/sheet/grid';
import {SPACING} from '../../../utils/sizes';

interface PositionPickerProps {
  position: SheetPosition;
  onChange(position: SheetPosition): void;
}

/** Chooses among a count, its subdivisions and the whole eight. */
export function PositionPicker({
  position: {row, step},
  onChange,
}: PositionPickerProps): ReactElement {
  const {t} = useTranslation();
  const count = step?.count ?? row.eight?.firstCount;
  const steps = listSteps(row).filter(option => option.count === count);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('countSheet.editor.position')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.options}>
      {[...steps, null].map(option => (
        <Chip
          key={option?.subdivisionIndex ?? 'row'}
          role="radio"
          label={option?.label ?? t('countSheet.editor.wholeEight')}
          isSelected={option?.index === step?.index}
          onPress={() => onChange({row, step: option})}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({options: {gap: SPACING.xs}});
