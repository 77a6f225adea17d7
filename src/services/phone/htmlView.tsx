import {
  useImperativeHandle,
  useMemo,
  useReducer,
  useRef,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';
import {FIXED_COLORS} from '../../utils/themes';
import type {HtmlViewProps, HtmlViewService} from '../htmlView';

const PAGE_URL = 'about:blank';
// The library opens any other origin in the browser without asking the guard.
const ALL_ORIGINS = ['*'];

function HtmlView({
  ref,
  html,
  label,
  isHidden = false,
  isScrollEnabled = true,
  onMessage,
}: HtmlViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [instanceKey, remountWebView] = useReducer(key => key + 1, 0);
  const source = useMemo(() => ({html}), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: data => webViewRef.current?.postMessage(data),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[styles.container, isHidden && styles.hidden]}>
      <WebView
        key={instanceKey}
        ref={webViewRef}
        source={source}
        accessibilityLabel={label}
        style={styles.webView}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={({url}) => url === PAGE_URL}
        setSupportMultipleWindows={false}
        allowFileAccess={false}
        allowsLinkPreview={false}
        javaScriptEnabled={onMessage !== undefined}
        onMessage={onMessage && (event => onMessage(event.nativeEvent.data))}
        onContentProcessDidTerminate={() => remountWebView()}
        onRenderProcessGone={() => remountWebView()}
        keyboardDisplayRequiresUserAction={false}
        hideKeyboardAccessoryView
        automaticallyAdjustContentInsets={false}
        scrollEnabled={isScrollEnabled}
        // Pages apply the font scale themselves, because iOS does not.
        textZoom={100}
      />
    </View>
  );
}

export const phoneHtmlView: HtmlViewService = {HtmlView};

const styles = StyleSheet.create({
  container: {flex: 1},
  // `display: 'none'` would unmount the native view.
  hidden: {opacity: 0, pointerEvents: 'none'},
  webView: {backgroundColor: FIXED_COLORS.clear},
});
