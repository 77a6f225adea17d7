import {useField} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {formatDate} from '../domain/formatDate';
import {getLocalDay} from '../domain/progress/calendar';
import {createStylesHook} from '../hooks/createStylesHook';
import {useServices} from '../services/ServicesContext';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../utils/sizes';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

interface FormDateFieldProps {
  /** The key in the enclosing Formik form. Its value is YYYY-MM-DD, or empty. */
  name: string;
  label: string;
  placeholder?: string;
  isClearable?: boolean;
}

export function FormDateField({
  name,
  label,
  placeholder,
  isClearable = false,
}: FormDateFieldProps): ReactElement {
  const {t} = useTranslation();
  const {DateDialog} = useServices().datePicker;
  const styles = useStyles();
  const [{value}, meta, {setValue}] = useField<string | undefined>(name);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const errorMessage = meta.touched ? meta.error : undefined;
  const valueText = value
    ? formatDate(value)
    : (placeholder ?? t('progress.dateField.placeholder'));

  function openDialog(): void {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  function confirmDate(date: string): void {
    setIsDialogOpen(false);
    setValue(date);
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={[styles.box, Boolean(errorMessage) && styles.invalid]}>
        <Touchable
          aria-label={t('progress.dateField.label', {label, value: valueText})}
          onPress={openDialog}
          style={styles.button}>
          <Icon name="calendar-outline" tone="textMuted" />
          <AppText tone={value ? 'text' : 'textMuted'} style={styles.value}>
            {valueText}
          </AppText>
        </Touchable>
        {isClearable && value ? (
          <IconButton
            icon="close"
            label={t('progress.dateField.clear', {label})}
            onPress={() => setValue('')}
          />
        ) : null}
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="caption" tone="danger">
          {errorMessage}
        </AppText>
      ) : null}
      {isDialogOpen && (
        <DateDialog
          title={label}
          initialDate={value || getLocalDay(Date.now()).localDate}
          onConfirm={confirmDate}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  invalid: {borderColor: palette.danger},
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  value: {flex: 1},
}));
