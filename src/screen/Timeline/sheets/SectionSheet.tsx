import type {FormikErrors} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet, FormTextField} from '../../../components';
import {parseBpm} from '../../../domain/count/parseBpm';
import {addSection} from '../../../domain/count/sectionEdits';
import {suggestSection} from '../../../domain/count/suggestSection';
import type {CountSection} from '../../../domain/count/types';
import {formatTime, parseTime} from '../../../domain/parseTime';
import {acceptEdit} from '../../../domain/routine/editResult';
import type {Routine} from '../../../domain/routine/types';
import {TimeField} from '../../../widgets/RoutineForms';
import type {EditRoutine} from '../useRoutineEditor';

interface SectionValues {
  time: string;
  bpm: string;
}

type FormResult =
  | {ok: true; sections: CountSection[]; startMs: number}
  | {ok: false; errors: FormikErrors<SectionValues>};

interface SectionSheetProps {
  routine: Routine;
  positionMs: number;
  editRoutine: EditRoutine;
  onAdded(startMs: number): void;
  onFinished(): void;
}

export function SectionSheet({
  routine: {sections, musicDurationMs},
  positionMs,
  editRoutine,
  onAdded,
  onFinished,
}: SectionSheetProps): ReactElement {
  const {t} = useTranslation();
  const suggestion = suggestSection(sections, positionMs);

  function readForm(values: SectionValues): FormResult {
    const startMs = parseTime(values.time);
    const tempo = parseBpm(values.bpm);
    if (startMs === null) {
      return {ok: false, errors: {time: t('timeline.invalidTime')}};
    }
    if (!tempo.ok) {
      return {ok: false, errors: {bpm: t(`common.bpmError.${tempo.error}`)}};
    }
    const edit = addSection(
      {sections, durationMs: musicDurationMs},
      {...suggestSection(sections, startMs), startMs, bpm: tempo.bpm},
    );
    return edit.ok
      ? {ok: true, sections: edit.sections, startMs}
      : {ok: false, errors: {time: t(`countEditor.refusal.${edit.reason}`)}};
  }

  function validateValues(values: SectionValues): FormikErrors<SectionValues> {
    const result = readForm(values);
    return result.ok ? {} : result.errors;
  }

  function saveSection(values: SectionValues): boolean {
    const result = readForm(values);
    if (result.ok) {
      editRoutine(current =>
        acceptEdit({
          ...current,
          sections: result.sections,
          countSource: 'manual',
        }),
      );
      onAdded(result.startMs);
    }
    return result.ok;
  }

  return (
    <FormSheet<SectionValues>
      title={t('timeline.addSection')}
      submitLabel={t('common.save')}
      initialValues={{
        time: formatTime(suggestion.startMs),
        bpm: String(suggestion.bpm),
      }}
      validate={validateValues}
      onSubmit={saveSection}
      onFinished={onFinished}>
      <TimeField
        name="time"
        label={t('timeline.sectionForm.time')}
        hint={t('timeline.sectionForm.hint')}
      />
      <FormTextField
        name="bpm"
        label={t('timeline.sectionForm.bpm')}
        inputMode="decimal"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
