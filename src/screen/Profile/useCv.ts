import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createCv, type Cv} from '../../domain/cv/createCv';
import {useAppSelector} from '../../hooks/useStore';

export function useCv(): Cv {
  const {t} = useTranslation();
  const dancerName = useAppSelector(state => state.settings.dancerName);
  const entriesById = useAppSelector(state => state.cvEntries);
  const routinesById = useAppSelector(state => state.routines);
  return useMemo(
    () =>
      createCv(
        {dancerName, entries: Object.values(entriesById), routinesById},
        t,
      ),
    [dancerName, entriesById, routinesById, t],
  );
}
