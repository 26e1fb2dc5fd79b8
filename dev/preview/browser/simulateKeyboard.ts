import {type EmitterSubscription, Keyboard, type KeyboardEventName} from 'react-native';
import type {PreviewHandle} from '../protocol';

/**
 * Stands in for the on-screen keyboard, whose events react-native-web never sends. While it is
 * visible, the app's root is `keyboardHeight` shorter, as `KeyboardAvoidingView` makes it.
 */
export function simulateKeyboard(keyboardHeight: number): PreviewHandle['keyboard'] {
  const events = new EventTarget();
  const element = document.getElementById('keyboard')!;
  element.style.height = `${keyboardHeight}px`;

  Keyboard.isVisible = () => !element.hidden;
  Keyboard.addListener = (eventName: KeyboardEventName, listener) => {
    const handleEvent = listener as () => void;
    events.addEventListener(eventName, handleEvent);
    return {
      remove: () => events.removeEventListener(eventName, handleEvent),
    } as EmitterSubscription;
  };

  return {
    setVisible(isVisible) {
      element.hidden = !isVisible;
      document.getElementById('root')!.style.height = isVisible
        ? `calc(100% - ${keyboardHeight}px)`
        : '';
      events.dispatchEvent(new Event(isVisible ? 'keyboardDidShow' : 'keyboardDidHide'));
    },
  };
}
