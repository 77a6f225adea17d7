import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Bar} from 'react-native-progress';
import {usePalette} from '../hooks/usePalette';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; indeterminate when absent. */
  progress?: number;
}

export function ProgressBar({label, progress}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={
        progress === undefined ? undefined : Math.round(progress * 100)
      }>
      <Bar
        width={null}
        height={8}
        borderWidth={0}
        progress={progress}
        indeterminate={progress === undefined}
        color={palette.accent}
        unfilledColor={palette.divider}
      />
    </View>
  );
}
