import type {ReactElement, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {createStylesHook} from '../hooks/createStylesHook';
import {RADIUS, SPACING} from '../utils/sizes';
import {AppText} from './AppText';

interface CardProps extends ViewProps {
  title?: string;
  /** Displayed beside `title`. */
  action?: ReactNode;
}

export function Card({
  title,
  action,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  title: {flex: 1, minWidth: 0},
}));
