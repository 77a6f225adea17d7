import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeTextLayout} from '../hooks/useIsLargeTextLayout';
import {SPACING} from '../utils/sizes';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconDisc} from './IconDisc';
import {Touchable, type TouchableProps} from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Must not be interactive when the row has `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isLargeTextLayout = useIsLargeTextLayout();
  const content = (
    <>
      {icon && !isLargeTextLayout && (
        <IconDisc icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
      )}
      {leading}
      <View style={styles.text}>
        <AppText
          variant="label"
          tone={isDestructive ? 'danger' : 'text'}
          numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: {flex: 1},
});
