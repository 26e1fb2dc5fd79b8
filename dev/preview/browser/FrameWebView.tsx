import {type CSSProperties, useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import type {WebViewProps} from '../../../src/services/views';

const FRAME_STYLE: CSSProperties = {position: 'absolute', width: '100%', height: '100%', border: 0};

/** An iframe with a WebView's messaging: strings only, delivered on `document` as on Android. */
export function FrameWebView({
  ref,
  url,
  accessibilityLabel,
  style,
  onMessage,
  onTerminate,
}: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage(message) {
        if (typeof message !== 'string') {
          throw new TypeError(`WebView message must be a string, not ${typeof message}`);
        }
        frameRef.current?.contentWindow?.postMessage(message, location.origin);
      },
    }),
    [],
  );

  useEffect(() => {
    const frame = frameRef.current;
    function receiveMessage({source, data}: MessageEvent) {
      if (source === frame?.contentWindow && typeof data?.webViewMessage === 'string') {
        onMessage(data.webViewMessage);
      }
    }
    window.addEventListener('message', receiveMessage);
    // Tests dispatch this event to simulate the termination of the WebView's process.
    frame?.addEventListener('terminate', onTerminate);
    return () => {
      window.removeEventListener('message', receiveMessage);
      frame?.removeEventListener('terminate', onTerminate);
    };
  }, [onMessage, onTerminate]);

  return (
    <View style={style}>
      <iframe ref={frameRef} src={url} title={accessibilityLabel} style={FRAME_STYLE} />
    </View>
  );
}
