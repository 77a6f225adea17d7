import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStylesHook} from '../hooks/createStylesHook';
import {RADIUS, SPACING} from '../utils/sizes';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function ProBadge(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name="lock" size={12} tone="accent" />
      <AppText variant="caption" tone="accent">
        {t('common.pro')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentSoft,
  },
}));
