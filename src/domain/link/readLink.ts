import {find as findLinks} from 'linkifyjs';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import {URL} from 'whatwg-url-minimum';
import {findProvider, isTrackingParameter} from './providers';
import {readStartMs} from './startTime';
import {MAX_LINK_TEXT_LENGTH, type LinkKind, type VideoLink} from './types';

const MEDIA_PATH_PATTERN = /\.(mp4|m4v|mov|m3u8)$/i;
/** Soft hyphens, zero-width characters and direction marks. */
const INVISIBLE_PATTERN =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Typographic and CJK punctuation, which linkify reads as part of a URL. */
const DELIMITER_PATTERN = /[«»—‘’“”„…、。【】！，：；？]/g;
/** Emoji and bold markers that messengers leave attached to a URL. */
const DECORATION_PATTERN = /(?:[*\u2600-\u27bf\u{1f000}-\u{1faff}]|\ufe0f)+$/u;

function removeTrackingParameters(url: URL): void {
  // URLSearchParams would re-encode the parameters that remain.
  url.search = url.search
    .slice(1)
    .split('&')
    .filter(pair => !isTrackingParameter(pair.split('=')[0], url.hostname))
    .join('&');
}

function getUnlistedHostKind(url: URL): LinkKind {
  // Both phone platforms block cleartext HTTP in the player.
  if (url.protocol === 'http:') {
    return 'page';
  }
  return MEDIA_PATH_PATTERN.test(url.pathname) ? 'media' : 'unknown';
}

/** Classifies an absolute URL. Returns null unless it is valid HTTP(S). */
export function parseLinkUrl(href: string): VideoLink | null {
  const url = URL.parse(href);
  if (!url || !['https:', 'http:'].includes(url.protocol)) {
    return null;
  }
  const provider = findProvider(url.hostname);
  if (provider) {
    removeTrackingParameters(url);
  }
  return {
    kind: provider ? 'page' : getUnlistedHostKind(url),
    url: url.href,
    provider: provider?.id,
    siteName: provider?.siteName ?? url.hostname.replace(/^www\./, ''),
    startMs: readStartMs(url, provider?.id),
  };
}

/** Every web link in `pastedText`, recognised videos first. */
export function readLinks(pastedText: string): VideoLink[] {
  if (pastedText.length > MAX_LINK_TEXT_LENGTH) {
    return [];
  }
  const text = pastedText
    .replace(INVISIBLE_PATTERN, '')
    .replace(DELIMITER_PATTERN, ' ');
  const links = findLinks(text, 'url', {defaultProtocol: 'https'})
    // Without a scheme or a path, "Recap.mov" is a file name and not a host.
    .filter(match => match.value.includes('/'))
    .map(match => parseLinkUrl(match.href.replace(DECORATION_PATTERN, '')));
  return sortBy(
    uniqBy(compact(links), link => link.url),
    link => (link.provider || link.kind === 'media' ? 0 : 1),
  );
}

export function readLink(pastedText: string): VideoLink | null {
  return readLinks(pastedText)[0] ?? null;
}
