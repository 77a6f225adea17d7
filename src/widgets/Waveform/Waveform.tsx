import {memo, type ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {WaveformPeaks} from '../../core/beat';
import {PEAKS_PER_SECOND} from '../../domain/beat/constants';

const BAR_WIDTH = 2;
const BAR_SPACING = 3;
const MIN_BAR_HEIGHT = 1;
const MAX_PEAK = 255;

interface WaveformProps {
  /** Null draws a flat line. */
  peaks: WaveformPeaks | null;
  startMs: number;
  endMs: number;
  /** Android draws an SVG into one bitmap, so keep this to a few screens. */
  width: number;
  height: number;
  color: string;
}

/** From 0 to 1. The mean keeps the dynamics that the maximum loses in a wide bar. */
function getBarLevel(
  peaks: WaveformPeaks,
  startMs: number,
  endMs: number,
): number {
  const startIndex = Math.round((startMs * PEAKS_PER_SECOND) / 1000);
  const endIndex = Math.max(
    startIndex + 1,
    Math.round((endMs * PEAKS_PER_SECOND) / 1000),
  );
  let maximum = 0;
  let sum = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    const peak = peaks[index] ?? 0;
    maximum = peak > maximum ? peak : maximum;
    sum += peak;
  }
  return (maximum + sum / (endIndex - startIndex)) / 2 / MAX_PEAK;
}

function buildBarPath({
  peaks,
  startMs,
  endMs,
  width,
  height,
}: WaveformProps): string {
  const barCount = Math.round(width / BAR_SPACING);
  const barDurationMs = (endMs - startMs) / barCount;
  let path = '';
  for (let index = 0; index < barCount; index += 1) {
    const barStartMs = startMs + index * barDurationMs;
    const level = peaks
      ? getBarLevel(peaks, barStartMs, barStartMs + barDurationMs)
      : 0;
    const barHeight = Math.max(MIN_BAR_HEIGHT, Math.round(level * height));
    const x = ((index + 0.5) * width) / barCount;
    path += `M${x.toFixed(1)} ${(height - barHeight) / 2}v${barHeight}`;
  }
  return path;
}

function WaveformView(props: WaveformProps): ReactElement {
  const {width, height, color} = props;
  return (
    <Svg testID="waveform" aria-hidden width={width} height={height}>
      <Path d={buildBarPath(props)} stroke={color} strokeWidth={BAR_WIDTH} />
    </Svg>
  );
}

export const Waveform = memo(WaveformView);
