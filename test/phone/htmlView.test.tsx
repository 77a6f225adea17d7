import {act, render, screen} from '@testing-library/react-native';
import {phoneHtmlView} from '../../src/services/phone/htmlView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const {HtmlView} = phoneHtmlView;

function renderWebView(props = {}) {
  render(<HtmlView html="<p>hit</p>" label="Notes" {...props} />);
  return screen.getByLabelText('Notes');
}

test.each([
  ['about:blank', true],
  ['https://example.org/', false],
  ['file:///media/a.jpg', false],
  ['tel:5678', false],
])('loading %s is allowed: %s', (url, expected) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({url})).toBe(
    expected,
  );
});

test('every origin reaches the guard instead of the browser', () => {
  expect(renderWebView().props.originWhitelist).toEqual(['*']);
});

test('a page without a listener runs no scripts', () => {
  expect(renderWebView().props.javaScriptEnabled).toBe(false);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s mounts a new WebView',
  eventName => {
    const webView = renderWebView();
    act(() => webView.props[eventName]());
    expect(screen.getByLabelText('Notes') === webView).toBe(false);
  },
);
