import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

const TIMING = { duration: 160, easing: Easing.out(Easing.cubic), toValue: 0, useNativeDriver: Platform.OS !== 'web' };

/** Settles its content into place from just below, as it mounts. */
export function Rise({ style, ...props }) {
  const [translateY] = useState(() => new Animated.Value(16));

  useEffect(() => {
    const animation = Animated.timing(translateY, TIMING);

    animation.start();

    return () => animation.stop();
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...props} />;
}
