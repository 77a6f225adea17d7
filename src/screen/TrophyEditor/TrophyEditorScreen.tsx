import {FormikProvider, useFormik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, DeleteButton, ScreenFrame} from '../../components';
import {deleteTrophy, saveTrophy} from '../../core/slices/trophies.slice';
import {getLocalDay} from '../../domain/progress/calendar';
import {
  createEmptyTrophy,
  normalizeTrophy,
  trophyFormSchema,
} from '../../domain/progress/trophyForm';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommitAction} from '../../hooks/useCommitAction';
import {useAppStore} from '../../hooks/useStore';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {useServices} from '../../services/ServicesContext';
import type {ScreenProps} from '../../utils/routes';
import {TrophyFields} from './TrophyFields';

export function TrophyEditorScreen({
  route,
}: ScreenProps<'TrophyEditor'>): ReactElement {
  const trophyId = route.params?.trophyId;
  const {t} = useTranslation();
  const {createId} = useServices();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const commitAction = useCommitAction();
  const [initialValues] = useState(() =>
    trophyId
      ? store.getState().trophies[trophyId]
      : createEmptyTrophy(createId(), getLocalDay(Date.now()).localDate),
  );

  const form = useFormik({
    initialValues,
    validationSchema: trophyFormSchema,
    async onSubmit(values): Promise<void> {
      if (await commitAction(saveTrophy(normalizeTrophy(values)))) {
        closeScreen();
      }
    },
  });
  const closeScreen = useUnsavedChangesGuard(form.dirty);

  return (
    <FormikProvider value={form}>
      <ScreenFrame
        title={t(`progress.trophies.${trophyId ? 'editTrophy' : 'newTrophy'}`)}
        onBack={navigation.goBack}
        footer={
          <Button
            label={t('common.save')}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        }>
        <TrophyFields />
        {trophyId !== undefined && (
          <DeleteButton
            label={t('progress.trophies.delete')}
            confirmTitle={t('progress.trophies.deleteTitle', {
              event: initialValues.event,
            })}
            deleteAction={deleteTrophy(trophyId)}
            onDeleted={closeScreen}
          />
        )}
      </ScreenFrame>
    </FormikProvider>
  );
}
