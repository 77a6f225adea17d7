import type {ComponentType, Ref} from 'react';

export interface HtmlViewHandle {
  /** Dispatches a `message` event on the page's `window` or `document`. */
  postMessage(data: string): void;
  /** Gives the view input focus, which the page needs to open the keyboard. */
  requestFocus(): void;
}

export interface HtmlViewProps {
  ref?: Ref<HtmlViewHandle>;
  /** A complete document with its own Content Security Policy. */
  html: string;
  /** Read by screen readers. */
  label: string;
  /** Hides the view and keeps the page running. */
  isHidden?: boolean;
  /** Pass false when the page scrolls an element of its own. */
  isScrollEnabled?: boolean;
  /**
   * Receives what the page passes to `ReactNativeWebView.postMessage` or
   * `parent.postMessage`. Scripts are disabled without it.
   */
  onMessage?(data: string): void;
}

export interface HtmlViewService {
  /**
   * Fills its parent, has no file access and never navigates. Loads `html`
   * again when the system terminates the page's process.
   */
  HtmlView: ComponentType<HtmlViewProps>;
}
