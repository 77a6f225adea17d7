import {formatDuration} from './formatDuration';

const SECONDS_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)(?:s|secs?|seconds?)?$/i;
const CLOCK_PATTERN = /^(?:(\d+):)?(\d*):([0-5]\d(?:[.,]\d*)?)$/;

/**
 * Milliseconds for seconds ("90", "1,5 s"), m:ss or h:mm:ss, each with optional
 * decimals. Null for any other text.
 */
export function parseTime(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/\s*(:|s)\s*/gi, '$1');
  const [, hours = '', minutes = '', clockSeconds] =
    CLOCK_PATTERN.exec(normalizedText) ?? [];
  const seconds = clockSeconds ?? SECONDS_PATTERN.exec(normalizedText)?.[1];
  if (seconds === undefined) {
    return null;
  }
  const totalMinutes = Number(hours) * 60 + Number(minutes);
  return Math.round(
    (totalMinutes * 60 + Number(seconds.replace(',', '.'))) * 1000,
  );
}

/** The inverse of `parseTime`, such as "0:08" or "0:08.667". */
export function formatTime(timeMs: number): string {
  const roundedMs = Math.round(timeMs);
  const fraction = String((roundedMs % 1000) / 1000).slice(1);
  return formatDuration(roundedMs) + fraction;
}
