import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type {HtmlViewProps, HtmlViewService} from '../../src/services/htmlView';

const VISIBLE_STYLE: CSSProperties = {
  flex: 1,
  minHeight: 0,
  width: '100%',
  border: 0,
};
const HIDDEN_STYLE: CSSProperties = {...VISIBLE_STYLE, visibility: 'hidden'};

const MODAL_POLL_INTERVAL_MS = 50;

/**
 * react-native-web's modal traps focus while it fades out, and returns it to
 * its opener just after unmounting, so this waits one interval longer.
 */
async function waitForModalsToClose(): Promise<void> {
  const hasModal = (): boolean =>
    document.querySelector('[aria-modal]') !== null;
  let wasModalOpen = hasModal();
  while (wasModalOpen) {
    wasModalOpen = hasModal();
    await new Promise(resolve => setTimeout(resolve, MODAL_POLL_INTERVAL_MS));
  }
}

function HtmlView({
  ref,
  html,
  label,
  isHidden = false,
  onMessage,
}: HtmlViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => {
    let pendingFocus = Promise.resolve();
    return {
      postMessage(data) {
        // A sandboxed frame has an opaque origin, which only "*" matches.
        pendingFocus.then(() =>
          frameRef.current?.contentWindow?.postMessage(data, '*'),
        );
      },
      requestFocus() {
        pendingFocus = waitForModalsToClose().then(() =>
          frameRef.current?.focus(),
        );
      },
    };
  }, []);

  useLayoutEffect(() => {
    function handleMessage({source, data}: MessageEvent): void {
      if (
        source === frameRef.current?.contentWindow &&
        typeof data === 'string'
      ) {
        onMessage?.(data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  useEffect(() => {
    // On a phone, only a text field takes focus from a WebView.
    function preserveFocus(event: MouseEvent): void {
      const isTextField = (event.target as Element).matches('input, textarea');
      if (document.activeElement === frameRef.current && !isTextField) {
        event.preventDefault();
      }
    }
    document.addEventListener('mousedown', preserveFocus, true);
    return () => document.removeEventListener('mousedown', preserveFocus, true);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={label}
      srcDoc={html}
      sandbox={onMessage ? 'allow-scripts' : ''}
      style={isHidden ? HIDDEN_STYLE : VISIBLE_STYLE}
    />
  );
}

export function createBrowserHtmlView(): HtmlViewService {
  return {HtmlView};
}
