import {useFormikContext, type FormikErrors} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceChips, FormSheet, FormTextField} from '../../../components';
import {formatTime, parseTime} from '../../../domain/parseTime';
import {
  CUE_PRESETS,
  MAX_CUE_TEXT_LENGTH,
  type Cue,
  type CuePreset,
} from '../../../domain/routine/types';
import {
  validateCue,
  type CueViolation,
} from '../../../domain/routine/validateTimeline';
import {TimeField} from '../../../widgets/RoutineForms';

interface CueValues {
  preset: CuePreset;
  text: string;
  time: string;
  duration: string;
}

const VIOLATION_FIELDS: Record<CueViolation, keyof CueValues> = {
  cueOutOfRange: 'time',
  cueTooShort: 'duration',
  cueTextEmpty: 'text',
  cueTextTooLong: 'text',
};

function CueFields(): ReactElement {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext<CueValues>();
  return (
    <>
      <ChoiceChips
        label={t('timeline.cueForm.preset')}
        options={CUE_PRESETS.map(value => ({
          value,
          label: t(`timeline.cuePreset.${value}`),
        }))}
        value={values.preset}
        onChange={preset => setFieldValue('preset', preset)}
      />
      {values.preset === 'custom' && (
        <FormTextField
          name="text"
          label={t('timeline.cueForm.text')}
          hint={`${Array.from(values.text).length}/${MAX_CUE_TEXT_LENGTH}`}
        />
      )}
      <TimeField name="time" label={t('timeline.cueForm.time')} />
      <FormTextField
        name="duration"
        label={t('timeline.cueForm.duration')}
        inputMode="decimal"
        selectTextOnFocus
      />
    </>
  );
}

interface CueSheetProps {
  title: string;
  cue: Cue;
  routineDurationMs: number;
  /** Returning false keeps the sheet open. */
  onSave(cue: Cue): boolean;
  onFinished(): void;
}

export function CueSheet({
  title,
  cue,
  routineDurationMs,
  onSave,
  onFinished,
}: CueSheetProps): ReactElement {
  const {t} = useTranslation();

  function readCue({preset, text, time, duration}: CueValues): Cue {
    return {
      id: cue.id,
      preset,
      text: preset === 'custom' ? text.normalize('NFC').trim() : '',
      atMs: parseTime(time) ?? cue.atMs,
      durationMs: parseTime(duration) ?? cue.durationMs,
    };
  }

  function validateValues(values: CueValues): FormikErrors<CueValues> {
    const errors: FormikErrors<CueValues> = {};
    const violation = validateCue(readCue(values), routineDurationMs);
    if (violation) {
      errors[VIOLATION_FIELDS[violation]] = t(
        `timeline.violation.${violation}`,
      );
    }
    if (parseTime(values.time) === null) {
      errors.time = t('timeline.invalidTime');
    }
    if (parseTime(values.duration) === null) {
      errors.duration = t('timeline.invalidSeconds');
    }
    return errors;
  }

  return (
    <FormSheet<CueValues>
      title={title}
      submitLabel={t('common.save')}
      initialValues={{
        preset: cue.preset,
        text: cue.text,
        time: formatTime(cue.atMs),
        duration: String(cue.durationMs / 1000),
      }}
      validate={validateValues}
      onSubmit={values => onSave(readCue(values))}
      onFinished={onFinished}>
      <CueFields />
    </FormSheet>
  );
}
