import type {ComponentType, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface WebViewHandle {
  /** The page receives a `message` event: on `document` on Android, on `window` on iOS. */
  postMessage(message: string): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  /** From `FileSystem.getUrl`. The page may read the data directory and cannot navigate. */
  url: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(message: string): void;
  /** The page failed to load or its process was terminated; remount to restart it. */
  onTerminate(): void;
}

export type BaseMapType = 'standard' | 'terrain' | 'satellite' | 'hybrid';

export interface BaseMapProps {
  camera: {longitude: number; latitude: number; zoom: number; heading: number};
  mapType: BaseMapType;
  style?: StyleProp<ViewStyle>;
  onLoad(): void;
}

export type WebViewComponent = ComponentType<WebViewProps>;
export type BaseMapComponent = ComponentType<BaseMapProps>;
