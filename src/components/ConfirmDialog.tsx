import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, StyleSheet} from 'react-native';
import type {ConfirmOptions} from '../hooks/useConfirm';
import {SPACING} from '../utils/sizes';
import {FIXED_COLORS} from '../utils/themes';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import {OVERLAY_MODAL_PROPS} from './modalProps';

interface ConfirmDialogProps extends ConfirmOptions {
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
  return (
    <Modal
      {...OVERLAY_MODAL_PROPS}
      aria-label={title}
      onRequestClose={() => onAnswer(false)}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.content}
        bounces={false}>
        <Card title={title} style={styles.dialog}>
          {message !== undefined && (
            <AppText tone="textMuted">{message}</AppText>
          )}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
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
