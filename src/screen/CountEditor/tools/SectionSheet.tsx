import {useFormikContext, type FormikErrors} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FormBpmField,
  FormSheet,
  FormTextField,
  Toggle,
} from '../../../components';
import {parseBpm} from '../../../domain/count/parseBpm';
import {
  updateSection,
  type AcceptedEdit,
} from '../../../domain/count/sectionEdits';
import {snapToCount} from '../../../domain/count/snapToCount';
import {MAX_NAME_LENGTH} from '../../../domain/limits';
import {formatTime, parseTime} from '../../../domain/parseTime';
import type {Clock} from '../../../widgets/Player';
import type {SectionToolProps} from './types';

interface SectionValues {
  name: string;
  start: string;
  bpm: string;
  isRest: boolean;
}

interface ParsedValues {
  errors: FormikErrors<SectionValues>;
  edit?: AcceptedEdit;
}

interface SectionFieldsProps {
  getPlayheadMs(): number;
}

interface SectionSheetProps extends SectionToolProps {
  clock: Clock;
  onFinished(): void;
}

function SectionFields({getPlayheadMs}: SectionFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext<SectionValues>();
  return (
    <>
      <FormTextField
        name="name"
        label={t('countEditor.section.name')}
        placeholder={t('countEditor.section.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        name="start"
        label={t('countEditor.section.start')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        trailing={
          <Button
            isCompact
            variant="plain"
            label={t('countEditor.section.usePlayhead')}
            onPress={() => setFieldValue('start', formatTime(getPlayheadMs()))}
          />
        }
      />
      {!values.isRest && (
        <FormBpmField name="bpm" label={t('countEditor.tempo.bpm')} />
      )}
      <Toggle
        label={t('countEditor.section.rest')}
        description={t('countEditor.section.restDescription')}
        isOn={values.isRest}
        onChange={isRest => setFieldValue('isRest', isRest)}
      />
    </>
  );
}

export function SectionSheet({
  editing: {grid, submitEdit},
  index,
  clock,
  onFinished,
}: SectionSheetProps): ReactElement {
  const {t} = useTranslation();
  const section = grid.sections[index];

  function parseValues({
    name,
    start,
    bpm,
    isRest,
  }: SectionValues): ParsedValues {
    const startMs = parseTime(start);
    if (startMs === null) {
      return {errors: {start: t('countEditor.section.startError')}};
    }
    const tempo = parseBpm(isRest ? String(section.bpm) : bpm);
    if (!tempo.ok) {
      return {errors: {bpm: tempo.error}};
    }
    const edit = updateSection(grid, index, {
      name,
      startMs,
      bpm: tempo.bpm,
      kind: isRest ? 'rest' : 'counted',
    });
    return edit.ok
      ? {errors: {}, edit}
      : {errors: {start: t(`countEditor.refusal.${edit.reason}`)}};
  }

  function submitValues(values: SectionValues): boolean {
    const {edit} = parseValues(values);
    if (edit) {
      submitEdit(edit);
    }
    return edit !== undefined;
  }

  return (
    <FormSheet
      title={t('countEditor.section.edit')}
      submitLabel={t('common.save')}
      initialValues={{
        name: section.name ?? '',
        start: formatTime(section.startMs),
        bpm: String(section.bpm),
        isRest: section.kind === 'rest',
      }}
      validate={values => parseValues(values).errors}
      onSubmit={submitValues}
      onFinished={onFinished}>
      <SectionFields
        getPlayheadMs={() => snapToCount(grid.sections, clock.getPositionMs())}
      />
    </FormSheet>
  );
}
