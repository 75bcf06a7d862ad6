import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '#src/services/services-context.js';

const DOUBLE_TAP_MS = 300;

/** Takes the second half of a gloved double tap, which would press whatever has just appeared under the finger. */
export function TapShield({ ms = DOUBLE_TAP_MS }) {
  const { clock } = useServices();
  const [raised, setRaised] = useState(true);

  useEffect(() => clock.after(ms, () => setRaised(false)), [clock, ms]);

  return raised ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
