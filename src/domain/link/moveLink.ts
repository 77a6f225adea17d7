import {URL} from 'whatwg-url-minimum';
import type {Move} from '../move/types';
import {isTrackingParameter, type LinkProvider} from './providers';
import {parseLinkUrl} from './readLink';
import type {VideoLink} from './types';

const VIDEO_ID_PATTERNS: Partial<Record<LinkProvider, RegExp>> = {
  youtube: /(?:youtu\.be\/|[?&]v=|\/(?:shorts|embed|live)\/)([\w-]+)/,
  tiktok: /\/video\/(\d+)/,
  instagram: /\/(?:p|reels?|tv)\/([\w-]+)\/?(?:$|[?#])/,
  vimeo: /(?:vimeo\.com|\/videos?)\/(\d+)/,
};

/** The link of a link move. Its kind is `page` once the player has said so. */
export function getMoveLink({
  linkUrl,
  isPageLink,
}: Pick<Move, 'linkUrl' | 'isPageLink'>): VideoLink | null {
  const link = linkUrl === undefined ? null : parseLinkUrl(linkUrl);
  return link && isPageLink ? {...link, kind: 'page'} : link;
}

function findVideoId({provider, url}: VideoLink): string | undefined {
  return provider && VIDEO_ID_PATTERNS[provider]?.exec(url)?.[1];
}

/** Equal for every URL form of one video, whatever its start time. */
function getVideoKey(link: VideoLink): string {
  const {hostname, port, pathname, searchParams, hash} = new URL(link.url);
  const videoId = findVideoId(link);
  if (videoId) {
    // An Instagram carousel holds several videos under one id.
    return [link.provider, videoId, searchParams.get('img_index') ?? 1].join();
  }
  return JSON.stringify([
    link.siteName,
    port,
    pathname.replace(/\/$/, ''),
    Array.from(searchParams).filter(
      ([name]) => !isTrackingParameter(name, hostname),
    ),
    hash,
  ]);
}

/** The move that links to the same video at the same start time. */
export function findMoveWithLink(
  moves: readonly Move[],
  link: VideoLink,
): Move | undefined {
  const videoKey = getVideoKey(link);
  return moves.find(move => {
    const savedLink = getMoveLink(move);
    return (
      savedLink !== null &&
      savedLink.startMs === link.startMs &&
      getVideoKey(savedLink) === videoKey
    );
  });
}

/** YouTube's Shorts player ignores a start time, and its watch page does not. */
export function getExternalUrl(link: VideoLink): string {
  const videoId = findVideoId(link);
  const isShort = link.provider === 'youtube' && link.url.includes('/shorts/');
  return isShort && videoId && link.startMs
    ? `https://www.youtube.com/watch?v=${videoId}&t=${Math.floor(link.startMs / 1000)}s`
    : link.url;
}
