import { space } from '#src/theme/metrics.js';
import { sharedStyle } from '#src/theme/shared-style.js';

/** `gap` and `padding` count steps of 4. */
export const flexStyle = sharedStyle((gap, padding, alignItems, justifyContent, grow) => ({
  alignItems,
  justifyContent,
  ...(gap > 0 && { gap: space(gap) }),
  ...(padding > 0 && { padding: space(padding) }),
  ...(grow && { flex: 1 }),
}));
