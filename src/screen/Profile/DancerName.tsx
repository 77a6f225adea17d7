import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {
  AppText,
  FormSheet,
  FormTextField,
  Icon,
  IconDisc,
  Touchable,
} from '../../components';
import {updateSettings} from '../../core/slices/settings.slice';
import {createLineSchema} from '../../domain/cv/entryForm';
import {normalizeName} from '../../domain/move/moveName';
import {useCommitAction} from '../../hooks/useCommitAction';
import {useAppSelector} from '../../hooks/useStore';
import {SPACING} from '../../utils/sizes';

export function DancerName(): ReactElement {
  const {t} = useTranslation();
  const commitAction = useCommitAction();
  const name = useAppSelector(state => state.settings.dancerName);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View>
      <Touchable onPress={() => setIsEditing(true)} style={styles.row}>
        <IconDisc icon="human-female-dance" size={48} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={3}>
            {name || t('profile.addName')}
          </AppText>
          <AppText tone="textMuted">{t('profile.cv')}</AppText>
        </View>
        <Icon name="pencil-outline" tone="textMuted" />
      </Touchable>
      {isEditing && (
        <FormSheet
          title={t('profile.cv')}
          submitLabel={t('common.save')}
          initialValues={{name}}
          validationSchema={object({name: createLineSchema(t)})}
          onSubmit={values =>
            commitAction(
              updateSettings({dancerName: normalizeName(values.name)}),
            )
          }
          onFinished={() => setIsEditing(false)}>
          <FormTextField
            name="name"
            label={t('profile.name')}
            hint={t('profile.nameHint')}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            returnKeyType="done"
          />
        </FormSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});
