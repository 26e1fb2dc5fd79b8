import {useImperativeHandle, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {WebViewProps} from '../services/views';
import {getAbsolutePath, getFileUrl} from './dataDirectory';

/** The library opens whatever this list omits in the system browser, so it omits nothing. */
const ORIGIN_WHITELIST = ['*'];
/** The page itself and, on iOS, its frames. */
const LOCAL_URL_PATTERN = /^(file|about|blob):/;

/** Shows a page of the data directory. It can read that directory and cannot leave the device. */
export function FileWebView({
  ref,
  url,
  accessibilityLabel,
  style,
  onMessage,
  onTerminate,
}: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(
    ref,
    () => ({postMessage: message => webViewRef.current?.postMessage(message)}),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={{uri: url}}
      accessibilityLabel={accessibilityLabel}
      containerStyle={[styles.container, style]}
      style={styles.page}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={request => LOCAL_URL_PATTERN.test(request.url)}
      allowFileAccess
      allowFileAccessFromFileURLs
      allowUniversalAccessFromFileURLs
      allowingReadAccessToURL={getFileUrl(getAbsolutePath(''))}
      setSupportMultipleWindows={false}
      scrollEnabled={false}
      overScrollMode="never"
      textZoom={100}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      webviewDebuggingEnabled={__DEV__}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={() => onTerminate()}
      onRenderProcessGone={() => onTerminate()}
      onContentProcessDidTerminate={() => onTerminate()}
    />
  );
}

const styles = StyleSheet.create({
  // The library's container has `flex: 1`, which would override a fixed size.
  container: {flex: 0},
  page: {backgroundColor: 'transparent'},
});
