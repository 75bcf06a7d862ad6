import { radius, size } from '#src/theme/metrics.js';
import { sharedStyle } from '#src/theme/shared-style.js';
import { useColors } from '#src/theme/use-colors.js';

const boxOf = sharedStyle((backgroundColor, borderColor, borderWidth) => ({
  alignItems: 'center',
  backgroundColor,
  borderColor,
  borderRadius: radius.control,
  borderWidth,
  flexDirection: 'row',
  minHeight: size.control,
  padding: 2 - borderWidth,
}));

/** The outline that every field shares. Its padding gives way to the thicker border, so the text never shifts. */
export function useFieldBox({ focused, invalid }) {
  const colors = useColors();

  if (invalid) return boxOf(colors.dangerTint, colors.danger, 2);

  return focused ? boxOf(colors.card, colors.primary, 2) : boxOf(colors.card, colors.border, 1);
}
