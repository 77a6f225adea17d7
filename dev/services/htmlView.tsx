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

function HtmlView({
  ref,
  html,
  label,
  isHidden = false,
  onMessage,
}: HtmlViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      // A sandboxed frame has an opaque origin, which only "*" matches.
      postMessage: data =>
        frameRef.current?.contentWindow?.postMessage(data, '*'),
      requestFocus: () => frameRef.current?.focus(),
    }),
    [],
  );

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
