import type {LinkProvider} from './providers';

export const MAX_LINK_TEXT_LENGTH = 10_000;

/**
 * `media` plays in the app, and a `page` opens outside it. An `unknown` link is
 * tried in the player.
 */
export type LinkKind = 'media' | 'page' | 'unknown';

export interface VideoLink {
  kind: LinkKind;
  url: string;
  provider?: LinkProvider;
  /** The provider's brand name, or the host name. */
  siteName: string;
  startMs?: number;
}
