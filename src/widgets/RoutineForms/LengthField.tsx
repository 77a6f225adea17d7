import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TimeField} from './TimeField';

export function LengthField({label}: {label: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <TimeField name="duration" label={label} hint={t('routines.lengthHint')} />
  );
}
