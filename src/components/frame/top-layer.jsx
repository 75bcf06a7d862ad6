import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useSharedState } from '#src/hooks/shared-state.js';

import { overlaysOpened } from './overlay.jsx';

/** Covers the whole window, any sheet or question included, and Android's back button does not close it. */
export function TopLayer({ children, label }) {
  const opened = useSharedState(overlaysOpened);

  // iOS presents a modal over another only when it is nested in it. A view of the window's own is above them all.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;

  // Elsewhere the newest modal is on top, so this one opens again after any other does.
  return (
    <Modal key={opened} navigationBarTranslucent statusBarTranslucent transparent aria-label={label}>
      {children}
    </Modal>
  );
}
