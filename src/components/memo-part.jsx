import { isValidElement, memo } from 'react';
import useLatestCallback from 'use-latest-callback';

function isSame(a, b) {
  if (Object.is(a, b)) return true;
  if (Array.isArray(a)) return Array.isArray(b) && a.length === b.length && a.every((each, at) => isSame(each, b[at]));

  return isValidElement(a) && isValidElement(b) && a.type === b.type && a.key === b.key && areSame(a.props, b.props);
}

function areSame(props, others) {
  const names = Object.keys(props);

  return (
    names.length === Object.keys(others).length &&
    names.every((name) => name in others && isSame(props[name], others[name]))
  );
}

/** `memo`, for a part that is handed elements: one that is written the same way as before counts as unchanged. */
export const memoPart = (Part) => memo(Part, areSame);

/** `memoPart`, for which a new `onPress` is no change either. A press still goes to the latest. */
export function memoControl(Control) {
  const Drawn = memoPart(Control);

  return function SteadyControl({ onPress, ...props }) {
    const press = useLatestCallback(onPress);

    return <Drawn {...props} onPress={onPress ? press : null} />;
  };
}
