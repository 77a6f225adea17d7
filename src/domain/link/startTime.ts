import {URLSearchParams, type URL} from 'whatwg-url-minimum';
import type {LinkProvider} from './providers';

const UNIT_TIME_PATTERN = /^(?:(\d+)h)?(?:(\d+)m)?(?:(\d+(?:\.\d+)?)s?)?$/i;
const CLOCK_TIME_PATTERN = /^(?:(\d+):)?(\d+):(\d+(?:\.\d+)?)$/;

// On other hosts a `t` query parameter is often part of a signature.
const QUERY_TIME_PROVIDERS: LinkProvider[] = [
  'youtube',
  'facebook',
  'bilibili',
];

/** Parses "90", "1m30s" or "1:30". Zero and malformed values give undefined. */
function parseTimeMs(text: string): number | undefined {
  const match = UNIT_TIME_PATTERN.exec(text) ?? CLOCK_TIME_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [hours, minutes, seconds] = match
    .slice(1)
    .map(part => Number(part ?? 0));
  const timeMs = Math.round((hours * 3600 + minutes * 60 + seconds) * 1000);
  return timeMs > 0 && Number.isSafeInteger(timeMs) ? timeMs : undefined;
}

export function readStartMs(
  url: URL,
  provider?: LinkProvider,
): number | undefined {
  const queryTime =
    provider && QUERY_TIME_PROVIDERS.includes(provider)
      ? (url.searchParams.get('t') ?? url.searchParams.get('start'))
      : null;
  // A media fragment may also hold an end time, as in `#t=10,20`.
  const fragmentTime = new URLSearchParams(url.hash.slice(1))
    .get('t')
    ?.split(',')[0];
  return parseTimeMs(queryTime ?? fragmentTime ?? '');
}
