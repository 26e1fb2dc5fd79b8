/** The page's side of the react-native-webview bridge. */
declare const ReactNativeWebView: {postMessage(message: string): void};

export function postAppMessage(message: string): void {
  ReactNativeWebView.postMessage(message);
}

export function addAppMessageListener(listener: (message: string) => void): void {
  function receiveMessage(event: Event): void {
    const {source, data} = event as MessageEvent<unknown>;
    // The app's events have no source window; those of a frame or of the page itself have one.
    if (source === null && typeof data === 'string') {
      listener(data);
    }
  }
  // The event is dispatched on `document` on Android and on `window` on iOS.
  document.addEventListener('message', receiveMessage);
  window.addEventListener('message', receiveMessage);
}
