import {useEffect, useSyncExternalStore, type ReactNode} from 'react';
import {createPortal} from 'react-dom';
import {StyleSheet, View} from 'react-native';
import type {
  ExternalDisplayService,
  PresentationProps,
} from '../../src/services/externalDisplay';
import {subscribeToCondition, updateConditions} from '../deviceConditions';

const WINDOW_HTML = `
  <head><title>Eightbook TV</title><style></style></head>
  <body style="margin: 0; display: grid; place-items: center; background: black">
    <p style="color: white; font: 20px sans-serif">Outside the Studio, a TV mirrors the phone's screen.</p>
  </body>`;

function openDisplayWindow(): Window | null {
  const popup = window.open('', 'eightbook-tv', 'width=960,height=540');
  if (popup) {
    popup.document.documentElement.innerHTML = WINDOW_HTML;
    document.fonts.forEach(face => popup.document.fonts.add(face));
  }
  return popup;
}

/** react-native-web adds its rules to the app's document as components first render. */
function syncStyles({document: target}: Window): () => void {
  function copyRules(): void {
    target.querySelector('style')!.textContent = Array.from(
      document.styleSheets,
    )
      .flatMap(sheet => Array.from(sheet.cssRules, rule => rule.cssText))
      .join('\n');
  }
  copyRules();
  const observer = new MutationObserver(copyRules);
  observer.observe(target.body, {childList: true, subtree: true});
  return () => observer.disconnect();
}

function disconnectDisplay(): void {
  updateConditions({isDisplayConnected: false});
}

export function createBrowserExternalDisplay(): ExternalDisplayService {
  const listeners = new Set<() => void>();
  let displayWindow: Window | null = null;

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function notifyListeners(): void {
    listeners.forEach(listener => listener());
  }

  subscribeToCondition('isDisplayConnected', isConnected => {
    displayWindow?.close();
    displayWindow = isConnected ? openDisplayWindow() : null;
    displayWindow?.addEventListener('resize', notifyListeners);
    displayWindow?.addEventListener('pagehide', disconnectDisplay);
    notifyListeners();
  });
  window.addEventListener('pagehide', disconnectDisplay);

  function Presentation({renderContent}: PresentationProps): ReactNode {
    const popup = useSyncExternalStore(subscribe, () => displayWindow);
    const width = useSyncExternalStore(subscribe, () => popup?.innerWidth ?? 0);
    const height = useSyncExternalStore(
      subscribe,
      () => popup?.innerHeight ?? 0,
    );
    useEffect(() => (popup ? syncStyles(popup) : undefined), [popup]);

    return (
      popup &&
      createPortal(
        <View style={StyleSheet.absoluteFill}>
          {renderContent({width, height})}
        </View>,
        popup.document.body,
      )
    );
  }

  return {Presentation};
}
