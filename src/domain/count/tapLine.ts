import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';

export interface IndexedTap {
  timeMs: number;
  /** Beats since the first tap. */
  beatIndex: number;
}

/** The least-squares line through the taps' times, by beat index. */
export interface TapLine {
  beatMs: number;
  /** The line passes through this point, where its phase is most certain. */
  center: IndexedTap;
  /** The standard deviation of the taps around the line. */
  jitterMs: number;
  /** The standard error of `beatMs` is the taps' jitter divided by this. */
  beatSpread: number;
  tapCount: number;
}

export function getResidualMs(
  {beatMs, center}: Pick<TapLine, 'beatMs' | 'center'>,
  tap: IndexedTap,
): number {
  return (
    tap.timeMs - center.timeMs - (tap.beatIndex - center.beatIndex) * beatMs
  );
}

export function getCenter(taps: readonly IndexedTap[]): IndexedTap {
  return {
    timeMs: meanBy(taps, 'timeMs'),
    beatIndex: meanBy(taps, 'beatIndex'),
  };
}

/** Requires taps on at least two different beats. */
export function fitTapLine(taps: readonly IndexedTap[]): TapLine {
  const center = getCenter(taps);
  const sumOfSquares = sumBy(
    taps,
    tap => (tap.beatIndex - center.beatIndex) ** 2,
  );
  const sumOfProducts = sumBy(
    taps,
    tap => (tap.beatIndex - center.beatIndex) * (tap.timeMs - center.timeMs),
  );
  const beatMs = sumOfProducts / sumOfSquares;
  const squaredError = sumBy(
    taps,
    tap => getResidualMs({beatMs, center}, tap) ** 2,
  );
  return {
    beatMs,
    center,
    jitterMs: Math.sqrt(squaredError / Math.max(1, taps.length - 2)),
    beatSpread: Math.sqrt(sumOfSquares),
    tapCount: taps.length,
  };
}
