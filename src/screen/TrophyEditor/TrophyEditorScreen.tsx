import {FormikProvider, useFormik} from 'formik';
import isEmpty from 'lodash/isEmpty';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ScreenFrame} from '../../components';
import {deleteTrophy, saveTrophy} from '../../core/slices/trophies.slice';
import {getLocalDay} from '../../domain/progress/calendar';
import {
  createEmptyTrophy,
  normalizeTrophy,
  trophyFormSchema,
} from '../../domain/progress/trophyForm';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommitAction} from '../../hooks/useCommitAction';
import {useConfirm} from '../../hooks/useConfirm';
import {useAppStore} from '../../hooks/useStore';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {useServices} from '../../services/ServicesContext';
import type {ScreenProps} from '../../utils/routes';
import {showToast} from '../../utils/toast';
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
  const requestConfirmation = useConfirm();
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

  async function submitTrophy(): Promise<void> {
    // The invalid field may be scrolled out of view.
    if (!isEmpty(await form.validateForm())) {
      showToast('error', t('progress.trophies.checkFields'));
    }
    await form.submitForm();
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('progress.trophies.deleteTitle', {event: initialValues.event}),
      message: t('progress.trophies.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await commitAction(deleteTrophy(initialValues.id)))) {
      closeScreen();
    }
  }

  return (
    <FormikProvider value={form}>
      <ScreenFrame
        title={t(`progress.trophies.${trophyId ? 'editTrophy' : 'newTrophy'}`)}
        onBack={navigation.goBack}
        footer={
          <Button
            label={t('common.save')}
            isBusy={form.isSubmitting}
            onPress={submitTrophy}
          />
        }>
        <TrophyFields />
        {trophyId !== undefined && (
          <Button
            variant="plainDanger"
            icon="trash-can-outline"
            label={t('progress.trophies.delete')}
            onPress={confirmDelete}
          />
        )}
      </ScreenFrame>
    </FormikProvider>
  );
}
