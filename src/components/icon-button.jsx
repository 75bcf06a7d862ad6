import { StyleSheet } from 'react-native';

import { useSinglePress } from '#src/hooks/use-single-press.js';
import { size } from '#src/theme/metrics.js';

import { Icon } from './icon.jsx';
import { memoControl } from './memo-part.jsx';
import { Touchable } from './touchable.jsx';

export const IconButton = memoControl(function IconButton({
  icon,
  label,
  onPress,
  style,
  tone = 'secondary',
  ...props
}) {
  const [press] = useSinglePress(onPress);

  return (
    <Touchable
      aria-label={label}
      pressedStyle={styles.pressed}
      style={[styles.button, style]}
      onPress={press}
      {...props}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: size.target / 2,
    height: size.target,
    justifyContent: 'center',
    width: size.target,
  },
  pressed: { opacity: 0.5, transform: [{ scale: 0.9 }] },
});
