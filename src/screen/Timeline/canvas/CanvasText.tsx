import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components';
import {MAX_FONT_SCALE} from './layout';

/** Small, single-line text for the timeline's fixed-height rows. */
export function CanvasText({
  style,
  ...textProps
}: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontSize: 11, lineHeight: 15, userSelect: 'none'},
});
