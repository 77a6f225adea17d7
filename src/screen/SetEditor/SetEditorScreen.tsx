import {FormikProvider, useFormik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';
import {
  Button,
  DeleteButton,
  FormTextField,
  IconButton,
  ScreenFrame,
} from '../../components';
import {deleteSet, saveSet} from '../../core/slices/sets.slice';
import {
  createEmptySet,
  parseSetFormValues,
  setFormSchema,
  toSetFormValues,
  type SetNameError,
} from '../../domain/set/setForm';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommitAction} from '../../hooks/useCommitAction';
import {useShareAction} from '../../hooks/useShareAction';
import {useAppSelector} from '../../hooks/useStore';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {useServices} from '../../services/ServicesContext';
import type {ScreenProps} from '../../utils/routes';
import {SPACING} from '../../utils/sizes';
import {SetDetailFields} from './SetDetailFields';
import {SetItemList} from './SetItemList';

export function SetEditorScreen({
  route,
}: ScreenProps<'SetEditor'>): ReactElement {
  const {t} = useTranslation();
  const {createId} = useServices();
  const navigation = useAppNavigation();
  const commitAction = useCommitAction();
  const [setId] = useState(() => route.params?.setId ?? createId());
  const savedSet = useAppSelector(state => state.sets[setId]);
  const shareAction = useShareAction('set', setId);
  const [initialValues] = useState(() =>
    toSetFormValues(
      savedSet ?? createEmptySet(setId, new Date().toISOString()),
    ),
  );

  const form = useFormik({
    initialValues,
    validationSchema: setFormSchema,
    async onSubmit(values, {resetForm}) {
      const isSaved = await commitAction(saveSet(parseSetFormValues(values)));
      if (isSaved) {
        resetForm({values});
      }
      return isSaved;
    },
  });
  const closeScreen = useUnsavedChangesGuard(form.dirty);
  const nameError = form.touched.name
    ? (form.errors.name as SetNameError | undefined)
    : undefined;

  async function saveAndClose(): Promise<void> {
    if (await form.submitForm()) {
      closeScreen();
    }
  }

  async function saveAndPractise(): Promise<void> {
    if (!form.dirty || (await form.submitForm())) {
      navigation.navigate('Studio', {refType: 'set', refId: setId});
    }
  }

  async function saveAndShare(): Promise<void> {
    if (!form.dirty || (await form.submitForm())) {
      shareAction.onPress();
    }
  }

  return (
    <FormikProvider value={form}>
      {/* On iOS the list adjusts its own insets for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={styles.screen}>
        <ScreenFrame
          layout="fill"
          title={t(savedSet ? 'sets.editSet' : 'sets.newSet')}
          onBack={navigation.goBack}
          actions={
            <IconButton
              icon={shareAction.icon}
              label={shareAction.label}
              disabled={form.values.items.length === 0 || form.isSubmitting}
              onPress={saveAndShare}
            />
          }
          footer={
            <View style={styles.footer}>
              <Button
                variant="secondary"
                icon="dance-ballroom"
                label={t('common.practise')}
                disabled={form.values.items.length === 0 || form.isSubmitting}
                onPress={saveAndPractise}
                style={styles.secondaryAction}
              />
              <Button
                label={t('common.save')}
                isBusy={form.isSubmitting}
                onPress={saveAndClose}
                style={styles.mainAction}
              />
            </View>
          }>
          <SetItemList
            header={
              <FormTextField
                name="name"
                label={t('sets.name')}
                placeholder={t('sets.namePlaceholder')}
                error={nameError && t(`sets.nameError.${nameError}`)}
              />
            }
            footer={
              <>
                <SetDetailFields />
                {savedSet && (
                  <DeleteButton
                    label={t('sets.delete')}
                    confirmTitle={t('sets.deleteTitle', {name: savedSet.name})}
                    confirmMessage={t('sets.deleteMessage')}
                    deleteAction={deleteSet(setId)}
                    onDeleted={closeScreen}
                  />
                )}
              </>
            }
          />
        </ScreenFrame>
      </KeyboardAvoidingView>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  footer: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  secondaryAction: {flexGrow: 1},
  mainAction: {flexGrow: 10},
});
