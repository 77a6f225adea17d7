import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Platform, ScrollView, StyleSheet} from 'react-native';
import type {ConfirmOptions} from '../hooks/useConfirm';
import {SPACING} from '../utils/sizes';
import {FIXED_COLORS} from '../utils/themes';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import {OVERLAY_MODAL_PROPS} from './modalProps';

interface ConfirmDialogProps extends ConfirmOptions {
  /** Called once the dialog is off screen, so a picker or a sheet may be presented. */
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  const [answer, setAnswer] = useState<boolean | null>(null);
  // Only iOS dismisses asynchronously, and reports it through `onDismiss`.
  const submitAnswer = Platform.OS === 'ios' ? setAnswer : onAnswer;
  return (
    <Modal
      {...OVERLAY_MODAL_PROPS}
      aria-label={title}
      visible={answer === null}
      onDismiss={answer === null ? undefined : () => onAnswer(answer)}
      onRequestClose={() => submitAnswer(false)}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        bounces={false}>
        <Card title={title} style={styles.dialog}>
          {message !== undefined && (
            <AppText tone="textMuted">{message}</AppText>
          )}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => submitAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => submitAnswer(false)}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {backgroundColor: FIXED_COLORS.scrim},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  dialog: {width: '100%', maxWidth: 380, padding: SPACING.xl},
});
