import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {usePalette} from '../hooks/usePalette';
import type {Tone} from './AppText';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`, for icons over video. */
  color?: string;
}

/** Decorative: the enclosing control carries the accessible label. */
export function Icon({
  name,
  size = 22,
  tone = 'text',
  color,
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette[tone]}
    />
  );
}
