import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../hooks/createStylesHook';
import {RADIUS, SPACING} from '../utils/sizes';
import {AppText, type Tone} from './AppText';
import {Icon, type IconName} from './Icon';

const NOTICE_APPEARANCE = {
  info: {icon: 'information', tone: 'accent'},
  success: {icon: 'check-circle', tone: 'success'},
  warning: {icon: 'alert', tone: 'warning'},
  error: {icon: 'alert-circle', tone: 'danger'},
} satisfies Record<string, {icon: IconName; tone: Tone}>;

interface BannerProps {
  type?: keyof typeof NOTICE_APPEARANCE;
  icon?: IconName;
  title?: string;
  message: string;
  /** Compact buttons, displayed under the message. */
  children?: ReactNode;
}

export function Banner({
  type = 'info',
  icon,
  title,
  message,
  children,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const appearance = NOTICE_APPEARANCE[type];
  return (
    <View
      role={type === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={styles.banner}>
      <Icon name={icon ?? appearance.icon} tone={appearance.tone} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText style={styles.message}>{message}</AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  content: {flex: 1, gap: 2},
  message: {fontSize: 14},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: 6,
  },
}));
