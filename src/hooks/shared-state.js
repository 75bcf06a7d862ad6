import { useSyncExternalStore } from 'react';

/** A value that plain functions set and components draw, for feedback that must work before the store is open. */
export function createSharedState(value) {
  const listeners = new Set();

  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);

      return () => listeners.delete(listener);
    },
  };
}

export const useSharedState = (state) => useSyncExternalStore(state.subscribe, state.get);
