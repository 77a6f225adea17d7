import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {FormSheet, FormTextField} from '../../components';
import {createNameSchema} from '../../domain/routine/formSchemas';

export function NameField(): ReactElement {
  const {t} = useTranslation();
  return (
    <FormTextField
      name="name"
      label={t('routines.name')}
      placeholder={t('routines.namePlaceholder')}
      returnKeyType="done"
    />
  );
}

interface RenameRoutineSheetProps {
  name: string;
  /** Returning false keeps the sheet open. */
  onRename(name: string): boolean | Promise<boolean>;
  onFinished(): void;
}

export function RenameRoutineSheet({
  name,
  onRename,
  onFinished,
}: RenameRoutineSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FormSheet
      title={t('routines.rename')}
      submitLabel={t('common.save')}
      initialValues={{name}}
      validationSchema={object({name: createNameSchema(t)})}
      onSubmit={values => onRename(values.name.trim())}
      onFinished={onFinished}>
      <NameField />
    </FormSheet>
  );
}
