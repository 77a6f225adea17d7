import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceChips, FormDateField, FormTextField} from '../../components';
import type {TrophyFieldError} from '../../domain/progress/trophyForm';
import {MEDALS, type Trophy} from '../../domain/progress/types';

function LineField({
  name,
}: {
  name: 'event' | 'placement' | 'category';
}): ReactElement {
  const {t} = useTranslation();
  const {errors, touched} = useFormikContext<Trophy>();
  const errorCode = touched[name]
    ? (errors[name] as TrophyFieldError | undefined)
    : undefined;
  return (
    <FormTextField
      name={name}
      label={t(`progress.trophies.${name}`)}
      placeholder={t(`progress.trophies.${name}Placeholder`)}
      error={errorCode && t(`progress.trophies.error.${errorCode}`)}
    />
  );
}

export function TrophyFields(): ReactElement {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext<Trophy>();
  return (
    <>
      <LineField name="event" />
      <FormDateField name="date" label={t('progress.trophies.date')} />
      <LineField name="placement" />
      <ChoiceChips
        label={t('progress.trophies.medal')}
        options={MEDALS.map(medal => ({
          value: medal,
          label: t(`progress.trophies.medals.${medal}`),
        }))}
        value={values.medal}
        onChange={medal => setFieldValue('medal', medal)}
      />
      <LineField name="category" />
      <FormTextField
        multiline
        name="notes"
        label={t('progress.trophies.notes')}
      />
    </>
  );
}
