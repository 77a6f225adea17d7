import {FormikProvider, useFormik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DeleteButton,
  FormDateField,
  FormTextField,
  ScreenFrame,
} from '../../components';
import {deleteCvEntry, saveCvEntry} from '../../core/slices/cvEntries.slice';
import {
  createEmptyEntry,
  createEntrySchema,
  normalizeEntry,
} from '../../domain/cv/entryForm';
import type {CvEntry} from '../../domain/cv/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommitAction} from '../../hooks/useCommitAction';
import {useAppStore} from '../../hooks/useStore';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {useServices} from '../../services/ServicesContext';
import type {ScreenProps} from '../../utils/routes';
import {showToast} from '../../utils/toast';
import {RoutineField} from './RoutineField';

const TEXT_FIELD_NAMES = ['title', 'organisation', 'role'] as const;

export function CvEntryEditorScreen({
  route,
}: ScreenProps<'CvEntryEditor'>): ReactElement {
  const {kind, entryId} = route.params;
  const {t} = useTranslation();
  const {createId} = useServices();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const commitAction = useCommitAction();
  const [initialEntry] = useState<CvEntry>(() =>
    entryId
      ? store.getState().cvEntries[entryId]
      : createEmptyEntry(createId(), kind),
  );

  const form = useFormik({
    initialValues: initialEntry,
    validationSchema: createEntrySchema(t),
    onSubmit: entry => commitAction(saveCvEntry(normalizeEntry(entry))),
  });
  const closeScreen = useUnsavedChangesGuard(form.dirty);

  async function saveAndClose(): Promise<void> {
    const errors = await form.validateForm();
    const dateError = errors.startDate ?? errors.endDate;
    // A date field cannot take focus, so it may stay scrolled out of view.
    if (dateError && !TEXT_FIELD_NAMES.some(name => errors[name])) {
      showToast('error', dateError);
    }
    if (await form.submitForm()) {
      closeScreen();
    }
  }

  return (
    <FormikProvider value={form}>
      <ScreenFrame
        title={t(
          entryId ? `profile.editor.title.${kind}` : `profile.addEntry.${kind}`,
        )}
        onBack={navigation.goBack}
        footer={
          <Button
            label={t('common.save')}
            isBusy={form.isSubmitting}
            onPress={saveAndClose}
          />
        }>
        {TEXT_FIELD_NAMES.map(name => (
          <FormTextField
            key={name}
            name={name}
            label={t(`profile.editor.fields.${name}`)}
            placeholder={t(`profile.editor.placeholders.${kind}.${name}`)}
          />
        ))}
        <FormDateField name="startDate" label={t('profile.editor.startDate')} />
        <FormDateField
          name="endDate"
          label={t('profile.editor.endDate')}
          placeholder={t(
            kind === 'affiliation'
              ? 'profile.editor.stillMember'
              : 'profile.editor.optional',
          )}
          isClearable
        />
        <RoutineField />
        {entryId !== undefined && (
          <DeleteButton
            label={t('profile.editor.delete')}
            confirmTitle={t('profile.editor.deleteTitle', {
              title: initialEntry.title,
            })}
            deleteAction={deleteCvEntry(entryId)}
            onDeleted={closeScreen}
          />
        )}
      </ScreenFrame>
    </FormikProvider>
  );
}
