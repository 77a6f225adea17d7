import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {RADIUS, SPACING} from '../utils/sizes';
import {FIXED_COLORS} from '../utils/themes';
import type {ToastType} from '../utils/toast';
import {Banner} from './Banner';
import {HEADER_HEIGHT} from './ScreenHeader';
import {StageTheme} from './ThemeProvider';

function ToastBanner({
  type,
  message,
}: {
  type: ToastType;
  message: string;
}): ReactElement {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );
  return (
    <View style={styles.toast}>
      <StageTheme>
        <Banner type={type} message={message} />
      </StageTheme>
    </View>
  );
}

function renderToast({
  type,
  text1,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement | null {
  return isVisible && text1 ? (
    <ToastBanner type={type as ToastType} message={text1} />
  ) : null;
}

const RENDERERS: ToastConfig = {
  success: renderToast,
  error: renderToast,
  info: renderToast,
};

/** The default `topOffset` keeps the header's buttons visible. */
export function ToastHost({topOffset}: {topOffset?: number}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={RENDERERS}
      topOffset={topOffset ?? insets.top + HEADER_HEIGHT + SPACING.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 480,
    borderRadius: RADIUS.md,
    boxShadow: `0 10px 28px -10px ${FIXED_COLORS.scrim}`,
    pointerEvents: 'none',
  },
});
