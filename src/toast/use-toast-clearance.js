import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import { toastClearance } from './toast.js';

/** The `onLayout` of a screen's footer, which keeps toasts above it while that screen is in front. */
export function useToastClearance(navigation) {
  const height = useRef(0);

  useEffect(() => navigation?.addListener('focus', () => toastClearance.set(height.current)), [navigation]);

  return useLatestCallback(({ nativeEvent }) => {
    height.current = nativeEvent.layout.height;
    if (navigation?.isFocused() ?? true) toastClearance.set(height.current);
  });
}
