import { useRef, useState } from 'react';

/** Gives `[press, running]`: presses are dropped while the promise of an earlier one is pending. */
export function useSinglePress(onPress) {
  // A gloved double tap lands before the redraw that would disable the control, so state alone is too late.
  const locked = useRef(false);
  const [running, setRunning] = useState(false);

  function press() {
    if (locked.current) return;

    const result = onPress?.();

    if (!result?.then) return;

    locked.current = true;
    setRunning(true);
    Promise.resolve(result).finally(() => {
      locked.current = false;
      setRunning(false);
    });
  }

  return [press, running];
}
