import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../utils/sizes';

export const SIDE_BUTTON_SIZE = 52;

interface CameraLayoutProps {
  header: ReactNode;
  notice: ReactNode;
  timers: ReactNode;
  leadingButton: ReactNode;
  recordButton: ReactNode;
  trailingButton: ReactNode;
}

/** Puts the controls under the thumb in either orientation. Other touches pass through. */
export function CameraLayout({
  header,
  notice,
  timers,
  leadingButton,
  recordButton,
  trailingButton,
}: CameraLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.overlay, insets, isLandscape && styles.row]}>
      <View style={styles.main}>
        {header}
        <View style={styles.notice}>{notice}</View>
        <View style={styles.timers}>{timers}</View>
      </View>
      <View style={[styles.buttons, !isLandscape && styles.row]}>
        <View style={styles.sideButton}>{leadingButton}</View>
        {recordButton}
        <View style={styles.sideButton}>{trailingButton}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  row: {flexDirection: 'row'},
  main: {flex: 1, gap: SPACING.sm, pointerEvents: 'box-none'},
  notice: {
    flex: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  timers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  buttons: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.md,
  },
  sideButton: {width: SIDE_BUTTON_SIZE, height: SIDE_BUTTON_SIZE},
});
