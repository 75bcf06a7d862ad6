import { AppState } from 'react-native';

export const appLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));

    return () => subscription.remove();
  },
};
