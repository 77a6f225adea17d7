import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {ADJUST_ACTIONS, getAdjustDirection} from '../../../components';
import {formatDuration} from '../../../domain/formatDuration';
import {offsetByCounts} from '../../../domain/routine/countSpans';
import type {Routine} from '../../../domain/routine/types';
import {formatCountLabel} from '../../../domain/workbook/sheet/labels';
import {useClockValue, type Playback} from '../../../widgets/Player';

interface PlayheadSliderProps {
  routine: Routine;
  playback: Playback;
  children: ReactNode;
}

/** Presents the ruler to screen readers as a slider that steps by counts. */
export function PlayheadSlider({
  routine: {sections, musicDurationMs},
  playback: {clock, seekTo, isPlaying},
  children,
}: PlayheadSliderProps): ReactElement {
  const {t} = useTranslation();
  const resolutionMs = isPlaying ? 1000 : 1;
  const valueMs = useClockValue(clock, positionMs => {
    'worklet';
    return Math.floor(positionMs / resolutionMs) * resolutionMs;
  });

  function stepPlayhead(event: AccessibilityActionEvent): void {
    const countOffset = getAdjustDirection(event);
    seekTo(
      Math.min(
        offsetByCounts(sections, clock.getPositionMs(), countOffset),
        musicDurationMs,
      ),
    );
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('timeline.playhead')}
      aria-valuemin={0}
      aria-valuemax={musicDurationMs}
      aria-valuenow={valueMs}
      aria-valuetext={`${formatCountLabel({sections, musicDurationMs}, valueMs, t)}, ${formatDuration(valueMs)}`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={stepPlayhead}
      style={styles.fill}>
      <View aria-hidden style={styles.fill}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
