import {
  useEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, ScrollView, View} from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../hooks/createStylesHook';
import {RADIUS, SPACING} from '../utils/sizes';
import {FIXED_COLORS} from '../utils/themes';
import {AppText} from './AppText';
import {ConfirmHost} from './ConfirmProvider';
import {IconButton} from './IconButton';
import {OVERLAY_MODAL_PROPS} from './modalProps';
import {ToastHost} from './ToastHost';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  /** The dancer asked to close the sheet. */
  onClose(): void;
  /** The sheet is off screen, so a picker or another sheet may be presented. */
  onDismissed?(): void;
  /** Gives `children` a fixed height and no scroll view, for a list. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  isOpen,
  onClose,
  onDismissed,
  isFullHeight = false,
  footer,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<ComponentRef<typeof RawBottomSheet>>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      isPresentedRef.current = true;
      sheetRef.current?.open();
    } else if (isPresentedRef.current) {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  function handleHidden(): void {
    isPresentedRef.current = false;
    if (isOpen) {
      onClose();
    }
    // Only iOS dismisses asynchronously, and reports it through `onDismiss`.
    if (Platform.OS !== 'ios') {
      onDismissed?.();
    }
  }

  return (
    <RawBottomSheet
      ref={sheetRef}
      closeOnPressBack
      openDuration={0}
      closeDuration={0}
      onClose={handleHidden}
      customModalProps={{
        ...OVERLAY_MODAL_PROPS,
        'aria-label': title,
        animationType: 'fade',
        onDismiss: Platform.OS === 'ios' ? onDismissed : undefined,
      }}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: styles.scrim,
        container: [
          styles.sheet,
          isFullHeight && styles.fullHeight,
          {paddingBottom: insets.bottom},
        ],
      }}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          style={styles.fill}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {isFullHeight ? (
        <View style={[styles.content, styles.fill]}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.content}>{footer}</View> : null}
      {isOpen && <ToastHost topOffset={SPACING.sm} />}
      <ConfirmHost isSuspended={!isOpen} />
    </RawBottomSheet>
  );
}

const useStyles = createStylesHook(palette => ({
  scrim: {backgroundColor: FIXED_COLORS.scrim},
  sheet: {
    height: 'auto',
    maxHeight: '90%',
    maxWidth: 560,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.surface,
  },
  fullHeight: {height: '90%'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: 20,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  fill: {flex: 1, minWidth: 0},
}));
