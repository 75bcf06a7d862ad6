import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '#src/services/services-context.js';

/**
 * Once started, reads one tag after another, waiting for `onTag` in between. `problem` is off, absent, timeout or
 * failed. `prompt` is for the system's sheet on iOS, which hides the screen.
 */
export function useTagStream({ onTag, prompt }) {
  const { lifecycle, nfc } = useServices();
  const isFocused = useIsFocused();
  const [isOn, setOn] = useState(false);
  const [round, setRound] = useState(0);
  const [problem, setProblem] = useState(null);

  const scan = useEffectEvent(() => nfc.scan({ prompt }));
  const take = useEffectEvent(onTag);

  useEffect(() => {
    const check = async () => {
      const status = await nfc.status();

      setProblem(status === 'ready' ? null : status);
    };

    check();

    return lifecycle.subscribe((inFront) => inFront && check());
  }, [lifecycle, nfc]);

  useEffect(() => {
    if (!isOn || !isFocused) return undefined;

    let isCurrent = true;

    scan().then(
      async (uid) => {
        await take(uid);
        setRound(round + 1);
      },
      ({ code }) => {
        if (!isCurrent) return;

        setOn(false);
        setProblem(code === 'cancelled' ? null : code);
      },
    );

    return () => {
      isCurrent = false;
      nfc.cancel();
    };
  }, [isFocused, isOn, nfc, round]);

  function toggle() {
    setProblem(null);
    setOn(!isOn);
  }

  return { isOn, problem, toggle };
}
