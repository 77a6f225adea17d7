import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import {usePalette} from '../hooks/usePalette';
import {TEXT_STYLES, type TextVariant} from '../utils/fonts';

export type Tone =
  | 'text'
  | 'textMuted'
  | 'accent'
  | 'onAccent'
  | 'danger'
  | 'onDanger'
  | 'success'
  | 'warning'
  | 'onChart';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  tone = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        {color: palette[tone], textAlign: align},
        style,
      ]}
    />
  );
}
