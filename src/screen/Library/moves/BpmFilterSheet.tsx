import {FormikProvider, useFormik} from 'formik';
import isEqual from 'lodash/isEqual';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {Button, Chip, FormBpmField, Sheet} from '../../../components';
import {typedBpmSchema} from '../../../domain/count/typedBpmSchema';
import {
  BPM_RANGE_PRESETS,
  parseBpmRange,
  type BpmRange,
} from '../../../domain/move/bpmRange';
import {SPACING} from '../../../utils/sizes';
import {formatBpmRange} from './formatBpmRange';

interface BpmRangeFormProps {
  range?: BpmRange;
  /** Undefined clears the filter. */
  onChoose(range: BpmRange | undefined): void;
}

interface BpmFilterSheetProps extends BpmRangeFormProps {
  isOpen: boolean;
  onClose(): void;
}

const rangeSchema = object({minBpm: typedBpmSchema, maxBpm: typedBpmSchema});

function BpmRangeForm({range, onChoose}: BpmRangeFormProps): ReactElement {
  const {t} = useTranslation();
  const form = useFormik({
    initialValues: {
      minBpm: String(range?.minBpm ?? ''),
      maxBpm: String(range?.maxBpm ?? ''),
    },
    validationSchema: rangeSchema,
    onSubmit: ({minBpm, maxBpm}) => onChoose(parseBpmRange(minBpm, maxBpm)),
  });

  return (
    <FormikProvider value={form}>
      <View
        role="radiogroup"
        aria-label={t('library.bpmFilter.presets')}
        style={styles.presets}>
        {BPM_RANGE_PRESETS.map(preset => (
          <Chip
            key={preset.minBpm}
            role="radio"
            label={formatBpmRange(preset, t)}
            isSelected={isEqual(preset, range)}
            onPress={() => onChoose(preset)}
          />
        ))}
        <Chip
          role="radio"
          label={t('library.bpmFilter.clear')}
          isSelected={!range}
          onPress={() => onChoose(undefined)}
        />
      </View>
      <View style={styles.bounds}>
        <FormBpmField
          name="minBpm"
          label={t('library.bpmFilter.minBpm')}
          style={styles.bound}
        />
        <FormBpmField
          name="maxBpm"
          label={t('library.bpmFilter.maxBpm')}
          style={styles.bound}
        />
      </View>
      <Button label={t('library.bpmFilter.apply')} onPress={form.submitForm} />
    </FormikProvider>
  );
}

export function BpmFilterSheet({
  isOpen,
  onClose,
  ...formProps
}: BpmFilterSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t('library.bpmFilter.title')}
      isOpen={isOpen}
      onClose={onClose}>
      <BpmRangeForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  bounds: {flexDirection: 'row', gap: SPACING.md},
  bound: {flex: 1},
});
