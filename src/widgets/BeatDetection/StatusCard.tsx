import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {
  AppText,
  Icon,
  IconButton,
  type IconName,
  type Tone,
} from '../../components';
import {createStylesHook} from '../../hooks/createStylesHook';
import {RADIUS, SPACING} from '../../utils/sizes';

interface StatusCardProps {
  icon: IconName;
  tone: Tone;
  message: string;
  closeLabel: string;
  onClose(): void;
  children?: ReactNode;
}

export function StatusCard({
  icon,
  tone,
  message,
  closeLabel,
  onClose,
  children,
}: StatusCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="beat-detection" style={styles.card}>
      <Icon name={icon} tone={tone} />
      <View style={styles.content}>
        <AppText
          role="status"
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
      <IconButton icon="close" label={closeLabel} onPress={onClose} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  content: {
    flex: 1,
    gap: 6,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  message: {fontSize: 14, lineHeight: 20},
}));
