import {createElement, useImperativeHandle} from 'react';

/** Runs no page. Tests play its part with `fireEvent(view, 'message', data)`. */
export function createFakeHtmlView() {
  const handle = {postMessage: jest.fn(), requestFocus: jest.fn()};

  function HtmlView({ref, html, label, isHidden, onMessage}) {
    useImperativeHandle(ref, () => handle, []);
    return createElement('HtmlView', {
      'aria-label': label,
      'aria-hidden': isHidden,
      getHtml: () => html,
      onMessage,
    });
  }

  return {HtmlView, ...handle};
}
