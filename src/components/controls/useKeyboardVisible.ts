import {useEffect, useState} from 'react';
import {Keyboard, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_ROOMY_WINDOW_HEIGHT = 480;

export function useKeyboardVisible(): boolean {
  const [visible, setVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    // Android sends only the `Did` events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setVisible(true)),
      Keyboard.addListener('keyboardDidShow', () => setVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return visible;
}

/** True while the keyboard of a phone in landscape leaves room for a field and nothing else. */
export function useIsCramped(): boolean {
  const {height} = useWindowDimensions();
  return useKeyboardVisible() && height < MIN_ROOMY_WINDOW_HEIGHT;
}

/** Returns the height of the home bar, or 0 while the keyboard covers it. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  return useKeyboardVisible() ? 0 : bottom;
}
