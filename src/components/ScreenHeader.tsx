import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACING} from '../utils/sizes';
import {FIXED_COLORS} from '../utils/themes';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {LogoMark} from './LogoMark';
import {StageTheme} from './ThemeProvider';

export const HEADER_HEIGHT = 60;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Without it the header displays the wordmark. */
  onBack?(): void;
  /** Rendered in the stage palette. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <StageTheme>
      <View
        style={[
          styles.header,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        <View style={styles.row}>
          {onBack ? (
            <IconButton
              icon="chevron-left"
              label={t('common.back')}
              onPress={() => onBack()}
            />
          ) : (
            <View style={styles.logo}>
              <LogoMark size={38} />
            </View>
          )}
          <View style={styles.titles}>
            {!onBack && (
              <AppText
                variant="caption"
                tone="accent"
                maxFontSizeMultiplier={1}
                style={styles.wordmark}>
                {t('common.appName')}
              </AppText>
            )}
            <AppText
              role="heading"
              variant={onBack ? 'heading' : 'title'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="caption"
                tone="textMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions}
        </View>
      </View>
    </StageTheme>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.header,
    boxShadow: `0 1.5px 0 ${FIXED_COLORS.headerEdge}`,
  },
  row: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  logo: {marginLeft: SPACING.xs},
  titles: {flex: 1, marginHorizontal: SPACING.xs},
  wordmark: {
    fontSize: 10,
    lineHeight: 12,
    marginTop: SPACING.xs,
    marginBottom: -2,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
});
