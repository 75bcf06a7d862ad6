import { useRef } from 'react';
import { Pressable } from 'react-native';

const PRESSED = { opacity: 0.65 };
const DISABLED = { opacity: 0.45 };

/**
 * The base of whatever can be tapped: it dims under the finger, or takes `pressedStyle`. A row that its list can reword
 * gives the id of what it shows as `subject`, and then ignores a press that began on something else.
 */
export function Touchable({ disabled, pressedStyle = PRESSED, role = 'button', style, subject, ...props }) {
  const touched = useRef(null);

  const guard = subject && {
    onPressIn: () => (touched.current = subject),
    onPress(event) {
      // A screen reader presses without touching.
      const isSame = (touched.current ?? subject) === subject;

      touched.current = null;
      if (isSame) props.onPress(event);
    },
  };

  return (
    <Pressable
      disabled={disabled}
      role={role}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && DISABLED]}
      {...props}
      {...guard}
    />
  );
}
