import type {
  HostMessage,
  PageMessage,
} from '../src/domain/workbook/notes/messages';

type MessageOfType<Type> = Extract<HostMessage, {type: Type}>;

interface WebViewWindow {
  ReactNativeWebView?: {postMessage(data: string): void};
}

const listeners = new Set<(message: HostMessage) => void>();

export function postToHost(message: PageMessage): void {
  const data = JSON.stringify(message);
  const {ReactNativeWebView} = window as WebViewWindow;
  if (ReactNativeWebView) {
    ReactNativeWebView.postMessage(data);
  } else {
    window.parent.postMessage(data, '*');
  }
}

/** Returns a function that unsubscribes. */
export function subscribeToHost<Type extends HostMessage['type']>(
  type: Type,
  handleMessage: (message: MessageOfType<Type>) => void,
): () => void {
  function filterMessage(message: HostMessage): void {
    if (message.type === type) {
      handleMessage(message as MessageOfType<Type>);
    }
  }
  listeners.add(filterMessage);
  return () => listeners.delete(filterMessage);
}

// iOS dispatches on `window` and Android on `document`. Capturing receives both.
window.addEventListener(
  'message',
  ({data}) => {
    const message: HostMessage = JSON.parse(data);
    listeners.forEach(listener => listener(message));
  },
  {capture: true},
);
