import { createSharedState } from '#src/hooks/shared-state.js';

export const currentToast = createSharedState(null);

/** The height of the footer on show, which a toast stays above. */
export const toastClearance = createSharedState(0);

/** A passing line, which replaces the one before it. `action` is `{ title, onPress }`, such as an undo. */
export function toast(message, { action, tone = 'success' } = {}) {
  currentToast.set({ action, message, tone });
}

export const dismissToast = () => currentToast.set(null);
