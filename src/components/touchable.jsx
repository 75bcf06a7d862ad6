import { Pressable } from 'react-native';

const PRESSED = { opacity: 0.65 };
const DISABLED = { opacity: 0.45 };

/** The base of whatever can be tapped: it dims under the finger, or takes `pressedStyle`. */
export function Touchable({ disabled, pressedStyle = PRESSED, role = 'button', style, ...props }) {
  return (
    <Pressable
      disabled={disabled}
      role={role}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && DISABLED]}
      {...props}
    />
  );
}
