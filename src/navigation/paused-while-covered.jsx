import { useDeferredValue, useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

function pausing(store, navigation) {
  let shown = store.getState();

  return {
    ...store,

    getState() {
      if (navigation.isFocused()) shown = store.getState();

      return shown;
    },

    subscribe(listener) {
      const subscriptions = [
        store.subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
      ];

      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/**
 * A covered screen stays mounted, and each keystroke in the editor changes the store. So its selectors go on seeing the
 * state that it last showed, and catch up when it is uncovered. `useWorkspace().store` is never paused.
 */
export function PausedWhileCovered({ children, navigation }) {
  const store = useStore();
  const paused = useMemo(() => pausing(store, navigation), [navigation, store]);
  // One that is covered from the start, as at a launch, lets the screen in front be drawn first.
  const isDue = useDeferredValue(true, navigation.isFocused());

  return <Provider store={paused}>{isDue ? children : null}</Provider>;
}
