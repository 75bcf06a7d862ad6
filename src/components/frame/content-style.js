import { size, space } from '#src/theme/metrics.js';

/** The page's margins. On a tablet the content stays one readable column. */
export const contentStyle = {
  alignSelf: 'center',
  flexGrow: 1,
  maxWidth: size.column,
  paddingHorizontal: space(4),
  paddingVertical: space(3),
  width: '100%',
};
