import type {FormikErrors} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormBpmField, FormSheet} from '../../../components';
import {parseBpm} from '../../../domain/count/parseBpm';
import {updateSection} from '../../../domain/count/sectionEdits';
import type {SectionToolProps} from './types';

interface TempoValues {
  bpm: string;
}

interface TempoSheetProps extends SectionToolProps {
  onFinished(): void;
}

function validateTempo(values: TempoValues): FormikErrors<TempoValues> {
  const result = parseBpm(values.bpm);
  return result.ok ? {} : {bpm: result.error};
}

export function TempoSheet({
  editing: {grid, submitEdit},
  index,
  onFinished,
}: TempoSheetProps): ReactElement {
  const {t} = useTranslation();

  function submitTempo(values: TempoValues): boolean {
    const result = parseBpm(values.bpm);
    if (result.ok) {
      submitEdit(
        updateSection(grid, index, {kind: 'counted', bpm: result.bpm}),
      );
    }
    return result.ok;
  }

  return (
    <FormSheet
      title={t('countEditor.tempo.title')}
      submitLabel={t('common.save')}
      initialValues={{
        bpm: grid.isPlaceholder ? '' : String(grid.sections[index].bpm),
      }}
      validate={validateTempo}
      onSubmit={submitTempo}
      onFinished={onFinished}>
      <FormBpmField
        autoFocus
        selectTextOnFocus
        name="bpm"
        label={t('countEditor.tempo.bpm')}
        hint={t('countEditor.tempo.hint')}
      />
    </FormSheet>
  );
}
