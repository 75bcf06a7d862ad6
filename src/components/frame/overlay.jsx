import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createSharedState } from '#src/hooks/shared-state.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { space } from '#src/theme/metrics.js';

import { Rise } from './rise.jsx';
import { TapShield } from './tap-shield.jsx';

export const overlaysOpened = createSharedState(0);

/** An alert can lead to the map from over a sheet. A modal would stay above the map, so it waits for its screen. */
function useIsScreenInFront() {
  const navigation = use(NavigationContext);
  const [isInFront, setIsInFront] = useState(true);

  useEffect(() => navigation?.addListener('blur', () => setIsInFront(false)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setIsInFront(true)), [navigation]);

  return isInFront;
}

/**
 * A panel over a dimmed screen, open while it is mounted. The modal itself is not animated: iOS drops a modal that is
 * presented while another is still sliding away.
 */
export function Overlay({ children, label, onDismiss, style }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isInFront = useIsScreenInFront();

  useEffect(() => overlaysOpened.set(overlaysOpened.get() + 1), []);

  if (!isInFront) return null;

  return (
    <Modal navigationBarTranslucent statusBarTranslucent transparent aria-label={label} onRequestClose={onDismiss}>
      <View style={[styles.scrim, { paddingTop: top + space(4) }]} onAccessibilityEscape={onDismiss}>
        <Pressable aria-hidden style={StyleSheet.absoluteFill} tabIndex={-1} onPress={onDismiss} />
        <Rise style={[styles.panel, style]}>{children}</Rise>
        <TapShield />
      </View>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { alignItems: 'center', backgroundColor: colors.scrim, flex: 1, justifyContent: 'center', overflow: 'hidden' },
  panel: { flexShrink: 1, overflow: 'hidden' },
}));
