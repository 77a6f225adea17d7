import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-aware-scroll-view';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../hooks/createStylesHook';
import {usePalette} from '../hooks/usePalette';
import {useServices} from '../services/ServicesContext';
import {
  FLOATING_BUTTON_CLEARANCE,
  MAX_CONTENT_WIDTH,
  SPACING,
} from '../utils/sizes';
import {
  HEADER_HEIGHT,
  ScreenHeader,
  type ScreenHeaderProps,
} from './ScreenHeader';

/** Keeps the hint or error under a focused field above the keyboard. */
const FOCUSED_FIELD_MARGIN = 56;

interface ScreenFrameProps extends ScreenHeaderProps {
  /**
   * `scroll` is a padded, keyboard-aware column. `fill` leaves layout to the
   * children, for lists. `stage` is `fill` without the gradient.
   */
  layout?: 'scroll' | 'fill' | 'stage';
  /** Pinned under the content, for the screen's main action. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  children?: ReactNode;
}

export function ScreenFrame({
  layout = 'scroll',
  footer,
  floatingButton,
  children,
  ...headerProps
}: ScreenFrameProps): ReactElement {
  const {Gradient} = useServices();
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    marginLeft: insets.left,
    marginRight: insets.right,
    marginBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    // Edge-to-edge Android neither resizes nor pans the window for the keyboard.
    // Once padding shrinks the scroll view, Android reveals the focused field.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android' && layout === 'scroll'}
      keyboardVerticalOffset={-safeArea.marginBottom}
      style={styles.screen}>
      {layout !== 'stage' && (
        <Gradient
          colors={[...palette.gradient, palette.page]}
          locations={[0.1, 0.55, 1]}
          style={styles.gradient}
        />
      )}
      <ScreenHeader {...headerProps} />
      <View style={[styles.body, safeArea]}>
        {layout === 'scroll' ? (
          <KeyboardAwareScrollView
            // The library, active on iOS only, assumes that there is no header.
            extraHeight={insets.top + HEADER_HEIGHT + FOCUSED_FIELD_MARGIN}
            enableResetScrollToCoords={false}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.column,
              styles.scrollContent,
              Boolean(floatingButton) && styles.clearFloatingButton,
            ]}>
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.column, styles.footer]}>{footer}</View>
        ) : null}
        {floatingButton}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(palette => ({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: palette.page},
  gradient: {position: 'absolute', top: 0, left: 0, right: 0, height: 420},
  body: {flex: 1},
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  scrollContent: {flexGrow: 1, gap: SPACING.lg, paddingVertical: SPACING.lg},
  clearFloatingButton: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
  footer: {gap: SPACING.sm, paddingVertical: SPACING.md},
}));
