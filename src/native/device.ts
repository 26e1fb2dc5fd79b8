import NativeClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {BackHandler} from 'react-native';
import type {BackButton, Clipboard, NetworkStatus} from '../services/device';

export function createNetworkStatus(): NetworkStatus {
  // The reachability check would contact Google, and a local server needs no Internet.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while unknown.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

export const clipboard: Clipboard = {
  getText: () => NativeClipboard.getString(),
  setText: text => NativeClipboard.setString(text),
};

export const backButton: BackButton = {
  subscribe(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
    return () => subscription.remove();
  },
};
