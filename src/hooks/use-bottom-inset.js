import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * What covers the foot of the window: `keyboard` while it is open, else `bar`, the home or navigation bar.
 * An edge-to-edge Android window does not shrink for the keyboard, and reports it without the bar beneath it.
 */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics().height : 0));

  useEffect(() => {
    const show = (event) => setHeight(event.endCoordinates.height);
    const hide = () => setHeight(0);
    // Only iOS sends the "will" events, and a screen that opens mid-animation has already missed them.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', show),
      Keyboard.addListener('keyboardDidShow', show),
      Keyboard.addListener('keyboardWillHide', hide),
      Keyboard.addListener('keyboardDidHide', hide),
    ];

    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  if (height === 0) return { bar: bottom, keyboard: 0 };

  return { bar: 0, keyboard: Platform.OS === 'android' ? height + bottom : height };
}
